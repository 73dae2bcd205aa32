/** Returns a color for swatches and slider tracks. `saturation` and `lightness` are percentages. */
export function formatHueColor(hueDegrees: number, saturation = 80, lightness = 58): string {
  return `hsl(${(hueDegrees + 360) % 360}, ${saturation}%, ${lightness}%)`;
}

/** The track of a hue slider. */
export const HUE_COLORS = [0, 60, 120, 180, 240, 300, 360].map((hue) => formatHueColor(hue));
