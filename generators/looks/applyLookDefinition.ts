import { convertOklabToRgb, convertRgbToOklab } from 'culori';
import { mapVector, type Vector3 } from '../../src/domain/color/matrix';
import { decodeSrgb, encodeSrgb } from '../../src/domain/color/srgb';
import { clamp, mix, toRadians } from '../../src/domain/math';
import type { Cast, HueChange, LookDefinition } from './lookDefinitions';

/** The concentration of the von Mises weight around a hue, which halves at about 28 degrees. */
const HUE_CONCENTRATION = 6;

function mapLightness(lightness: number, { contrast, levels, gamma = 1 }: LookDefinition): number {
  const signal = clamp(encodeSrgb(lightness ** 3), 0, 1) ** gamma;
  const contrasted = mix(signal, signal * signal * (3 - 2 * signal), contrast);
  return Math.cbrt(decodeSrgb(mix(levels[0], levels[1], contrasted)));
}

function applyHueChanges(color: Cast, hueChanges: HueChange[]): Cast {
  let { hue, chroma } = color;
  for (const { hue: centerHue, rotation = 0, chromaGain = 1 } of hueChanges) {
    const weight = Math.exp(HUE_CONCENTRATION * (Math.cos(toRadians(color.hue - centerHue)) - 1));
    hue += rotation * weight;
    chroma *= mix(1, chromaGain, weight);
  }
  return { hue, chroma };
}

/** Maps one sRGB color, with channels from 0 to 1, through a look. */
export function applyLookDefinition(definition: LookDefinition, [red, green, blue]: Vector3): Vector3 {
  const input = convertRgbToOklab({ r: red, g: green, b: blue });
  const color = { hue: (Math.atan2(input.b, input.a) * 180) / Math.PI, chroma: Math.hypot(input.a, input.b) };
  const lightness = mapLightness(input.l, definition);
  // Both weights peak near 1 and vanish at black and white.
  const weightedCasts: [Cast | undefined, number][] = [
    [applyHueChanges(color, definition.hueChanges ?? []), definition.saturation],
    [definition.shadowCast, 29 * lightness ** 2 * (1 - lightness) ** 3],
    [definition.highlightCast, 12 * lightness ** 4 * (1 - lightness)],
  ];
  const output = { l: lightness, a: 0, b: 0 };
  for (const [cast, weight] of weightedCasts) {
    if (!cast) continue;
    output.a += weight * cast.chroma * Math.cos(toRadians(cast.hue));
    output.b += weight * cast.chroma * Math.sin(toRadians(cast.hue));
  }
  const { r, g, b } = convertOklabToRgb(output);
  return mapVector([r, g, b], (channel) => clamp(channel, 0, 1));
}
