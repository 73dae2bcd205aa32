export function getMean(values: ArrayLike<number> & Iterable<number>): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

export function getMedian(values: number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)];
}

/** Sorts `values`, splits them into `bandCount` equally large bands, and returns the mean of each. */
export function getBandMeans(values: number[], bandCount: number): number[] {
  const sorted = Float32Array.from(values).sort();
  return Array.from({ length: bandCount }, (_value, band) =>
    getMean(
      sorted.subarray(
        Math.floor((band * sorted.length) / bandCount),
        Math.ceil(((band + 1) * sorted.length) / bandCount),
      ),
    ),
  );
}
