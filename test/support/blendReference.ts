// The formulas of W3C Compositing and Blending Level 1, section 10, for colors from 0 to 1.

const screen = (backdrop, source) => backdrop + source - backdrop * source;
const hardLight = (backdrop, source) => (source <= 0.5 ? 2 * backdrop * source : screen(backdrop, 2 * source - 1));

function softLight(backdrop, source) {
  if (source <= 0.5) return backdrop - (1 - 2 * source) * backdrop * (1 - backdrop);
  const lightened = backdrop <= 0.25 ? ((16 * backdrop - 12) * backdrop + 4) * backdrop : Math.sqrt(backdrop);
  return backdrop + (2 * source - 1) * (lightened - backdrop);
}

const SEPARABLE_MODES = {
  normal: (_backdrop, source) => source,
  multiply: (backdrop, source) => backdrop * source,
  screen,
  overlay: (backdrop, source) => hardLight(source, backdrop),
  darken: Math.min,
  lighten: Math.max,
  colorDodge: (backdrop, source) => (backdrop === 0 ? 0 : Math.min(1, backdrop / (1 - source))),
  colorBurn: (backdrop, source) => (backdrop === 1 ? 1 : 1 - Math.min(1, (1 - backdrop) / source)),
  hardLight,
  softLight,
  difference: (backdrop, source) => Math.abs(backdrop - source),
  exclusion: (backdrop, source) => backdrop + source - 2 * backdrop * source,
};

const getLuminosity = ([red, green, blue]) => 0.3 * red + 0.59 * green + 0.11 * blue;
const getSaturation = (color) => Math.max(...color) - Math.min(...color);

function setLuminosity(color, luminosity) {
  const offsets = color.map((channel) => channel - getLuminosity(color));
  const lowScale = luminosity / Math.max(1e-9, -Math.min(...offsets));
  const highScale = (1 - luminosity) / Math.max(1e-9, ...offsets);
  return offsets.map((offset) => luminosity + offset * Math.min(1, lowScale, highScale));
}

function setSaturation(color, saturation) {
  return color.map((channel) => ((channel - Math.min(...color)) * saturation) / (getSaturation(color) || 1));
}

const NONSEPARABLE_MODES = {
  hue: (backdrop, source) => setLuminosity(setSaturation(source, getSaturation(backdrop)), getLuminosity(backdrop)),
  saturation: (backdrop, source) =>
    setLuminosity(setSaturation(backdrop, getSaturation(source)), getLuminosity(backdrop)),
  color: (backdrop, source) => setLuminosity(source, getLuminosity(backdrop)),
  luminosity: (backdrop, source) => setLuminosity(backdrop, getLuminosity(source)),
};

export function blendColors(mode, backdrop, source) {
  return (
    NONSEPARABLE_MODES[mode]?.(backdrop, source) ??
    backdrop.map((channel, index) => SEPARABLE_MODES[mode](channel, source[index]))
  );
}
