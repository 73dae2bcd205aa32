const SIGNATURE_EDGE = 64;

/** Returns an overlay as a 64×64 grayscale image over middle gray, with zero mean and unit length. */
export async function renderSignature({ asset, renderImage }) {
  // Frames differ only in thin borders, whose aliasing at a small size would understate their correlation.
  const image = await renderImage((asset.category === 'frames' ? 8 : 2) * SIGNATURE_EDGE);
  const codes = [
    ...(await image.flatten({ background: '#808080' }).resize(SIGNATURE_EDGE).grayscale().raw().toBuffer()),
  ];
  const mean = codes.reduce((sum, code) => sum + code) / codes.length;
  const length = Math.hypot(...codes.map((code) => code - mean));
  return Float32Array.from(codes, (code) => (code - mean) / length);
}

export function getCorrelation(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum;
}
