export function invertColor(color) {
  return color.map((channel) => 1 - channel);
}

/** Returns the text of a 3D .cube file that samples `mapColor`. */
export function createCubeText(size, mapColor = (color) => color) {
  const rows = Array.from({ length: size ** 3 }, (_value, index) => {
    const point = [index % size, Math.floor(index / size) % size, Math.floor(index / size ** 2)];
    return mapColor(point.map((coordinate) => coordinate / (size - 1)))
      .map((channel) => channel.toFixed(6))
      .join(' ');
  });
  return `LUT_3D_SIZE ${size}\n${rows.join('\n')}\n`;
}
