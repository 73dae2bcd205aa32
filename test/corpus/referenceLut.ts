// A float64 evaluation of .cube files that shares no code with the app.

function lookUp1d(rows, color) {
  return color.map((value, channel) => {
    const position = value * (rows.length - 1);
    const index = Math.min(Math.floor(position), rows.length - 2);
    return rows[index][channel] + (rows[index + 1][channel] - rows[index][channel]) * (position - index);
  });
}

/** Walks from the cell's lowest corner to its highest along the axes in order of descending fraction. */
function lookUp3d(rows, size, color) {
  const corner = color.map((value) => Math.min(Math.floor(value * (size - 1)), size - 2));
  const fractions = color.map((value, axis) => value * (size - 1) - corner[axis]);
  const getCornerRow = () => rows[corner[0] + size * (corner[1] + size * corner[2])];
  let output = getCornerRow();
  for (const axis of [0, 1, 2].sort((first, second) => fractions[second] - fractions[first])) {
    const previousRow = getCornerRow();
    corner[axis]++;
    output = output.map((value, channel) => value + fractions[axis] * (getCornerRow()[channel] - previousRow[channel]));
  }
  return output;
}

function clampToUnit(value) {
  return Math.min(1, Math.max(0, value));
}

export function createReferenceLut(text) {
  const lines = text.split('\n').map((line) => line.trim().split(/\s+/));
  const getNumbers = (keyword) =>
    lines
      .find(([first]) => first === keyword)
      ?.slice(1)
      .map(Number);
  const rows = lines.filter(([first]) => /^[-+.\d]/.test(first)).map((fields) => fields.map(Number));
  const [size1d] = getNumbers('LUT_1D_SIZE') ?? [0];
  const [size3d] = getNumbers('LUT_3D_SIZE') ?? [0];

  function createNormalizer(rangeKeyword) {
    const [min, max] = getNumbers(rangeKeyword) ?? [0, 1];
    const domainMin = getNumbers('DOMAIN_MIN') ?? [min, min, min];
    const domainMax = getNumbers('DOMAIN_MAX') ?? [max, max, max];
    return (color) =>
      color.map((value, channel) =>
        clampToUnit((value - domainMin[channel]) / (domainMax[channel] - domainMin[channel])),
      );
  }

  const normalize1d = createNormalizer('LUT_1D_INPUT_RANGE');
  const normalize3d = createNormalizer('LUT_3D_INPUT_RANGE');
  const [rows1d, rows3d] = [rows.slice(0, size1d), rows.slice(size1d)];
  return (color) => {
    const shaped = size1d ? lookUp1d(rows1d, normalize1d(color)) : color;
    return (size3d ? lookUp3d(rows3d, size3d, normalize3d(shaped)) : shaped).map(clampToUnit);
  };
}
