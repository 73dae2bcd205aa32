/** Returns a color for swatches and slider tracks. `saturation` and `lightness` are percentages. */
export function formatHueColor(hueDegrees: number, saturation = 80, lightness = 58): string {
  return `hsl(${(hueDegrees + 360) % 360}, ${saturation}%, ${lightness}%)`;
}
