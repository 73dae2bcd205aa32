import type { Transition } from '../../domain/editStack/clip';

/** Reads the children `outgoing` and `incoming`, and the uniforms `frameSize`, `progress`, `seed` and `strayLight`. */
export const TRANSITION_COMMON_SKSL = `
const float HALF_TURN = 3.14159265;

float hashCell(float2 cell) {
  float2 scrambled = fract((cell + seed * 97.0) * float2(0.3183099, 0.3678794)) * 57.0;
  return fract(scrambled.x * scrambled.y * (scrambled.x + scrambled.y) * 0.137);
}

float getValueNoise(float2 point) {
  float2 cell = floor(point);
  float2 weight = smoothstep(0.0, 1.0, point - cell);
  float top = mix(hashCell(cell), hashCell(cell + float2(1.0, 0.0)), weight.x);
  float bottom = mix(hashCell(cell + float2(0.0, 1.0)), hashCell(cell + 1.0), weight.x);
  return mix(top, bottom, weight.y);
}

// Each octave is rotated, which hides the grid of the cells.
float getFractalNoise(float2 point) {
  float sum = 0.0;
  float amplitude = 0.53;
  for (int octave = 0; octave < 4; octave++) {
    sum += amplitude * getValueNoise(point);
    point = float2x2(1.6, 1.2, -1.2, 1.6) * point + 7.3;
    amplitude *= 0.5;
  }
  return sum;
}

// Stray light exposes the red layer of film first, then green, then blue.
float3 fogFilm(float3 color, float exposure) {
  return 1.0 - (1.0 - color) * exp(-strayLight * exposure * float3(2.6, 0.3 + 0.35 * exposure, 0.03 + 0.07 * exposure * exposure));
}

// Returns the offset from the center in fractions of the long edge.
float2 getFramePoint(float2 position) {
  return (position - 0.5 * frameSize) / max(frameSize.x, frameSize.y);
}`;

const FILM_BURN_SKSL = `
  // The film melts outward from a hot point. depth is how far a pixel lies behind the melting front.
  float2 point = getFramePoint(position);
  float2 hotPoint = (float2(hashCell(float2(3.0)), hashCell(float2(8.0))) - 0.5) * 0.3;
  float turbulence = getFractalNoise(point * 4.5 + float2(0.0, progress * 0.6));
  float blisters = getFractalNoise(point * 42.0 + turbulence * 5.0);
  float depth = mix(-0.1, 1.6, progress * (0.7 + 0.3 * progress)) - distance(point, hotPoint) - 0.62 * turbulence - 0.035 * blisters;
  float envelope = smoothstep(0.0, 0.15, min(progress, 1.0 - progress));

  // Ahead of the front the emulsion buckles, browns and chars.
  float scorch = smoothstep(-0.22, -0.01, depth) * envelope;
  float3 film = outgoing.eval(position + (point - hotPoint) * frameSize * scorch * scorch * -0.1 * blisters).rgb;
  film = fogFilm(film, 0.5 * smoothstep(-0.6, -0.1, depth) * envelope);
  film *= exp(-scorch * scorch * (0.5 + blisters) * float3(1.5, 3.2, 5.0));

  // Behind it the lamp flares through the hole and fades into the next clip.
  float3 color = mix(film, incoming.eval(position).rgb, smoothstep(-0.004, 0.004, depth));
  float flare = depth < 0.0 ? 1.6 * exp(depth * 75.0) : (1.6 + 95.0 * depth) * exp(-depth * 15.0);
  return half4(fogFilm(color, flare * envelope), 1.0);`;

const LIGHT_LEAK_SKSL = `
  float2 point = getFramePoint(position);
  float2 direction = float2(cos(seed * 2.0 * HALF_TURN), sin(seed * 2.0 * HALF_TURN));
  float offset = dot(point, direction) + 0.5 * (getValueNoise(point * 2.0 + progress) - 0.5) - mix(-0.8, 0.8, progress);
  float envelope = sin(progress * HALF_TURN);
  float3 color = mix(outgoing.eval(position).rgb, incoming.eval(position).rgb, smoothstep(0.4, 0.6, progress));
  return half4(fogFilm(color, envelope * envelope * (0.3 + 2.8 * exp(-6.0 * offset * offset))), 1.0);`;

const WHIP_PAN_SKSL = `
  const int TAP_COUNT = 16;
  float travel = smoothstep(0.0, 1.0, smoothstep(0.0, 1.0, progress));
  float blurLength = 1.6 * travel * (1.0 - travel);
  float jitter = hashCell(position);
  float3 sum = float3(0.0);
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    float x = position.x + frameSize.x * (travel + blurLength * ((float(tap) + jitter) / float(TAP_COUNT) - 0.5));
    sum += x < frameSize.x ? outgoing.eval(float2(x, position.y)).rgb : incoming.eval(float2(x - frameSize.x, position.y)).rgb;
  }
  return half4(sum / float(TAP_COUNT), 1.0);`;

const DISSOLVE_SKSL = `
  return mix(outgoing.eval(position), incoming.eval(position), progress);`;

const DIP_TO_BLACK_SKSL = `
  float3 color = progress < 0.5 ? outgoing.eval(position).rgb : incoming.eval(position).rgb;
  return half4(color * smoothstep(0.0, 0.5, abs(progress - 0.5)), 1.0);`;

/** The body of each transition's `main`. It equals `outgoing` at progress 0 and `incoming` at progress 1. */
export const TRANSITION_SKSL: Record<Transition['type'], string> = {
  dissolve: DISSOLVE_SKSL,
  dipToBlack: DIP_TO_BLACK_SKSL,
  filmBurn: FILM_BURN_SKSL,
  lightLeak: LIGHT_LEAK_SKSL,
  whipPan: WHIP_PAN_SKSL,
};
