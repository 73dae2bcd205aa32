export type Vector3 = readonly [number, number, number];

/** Three rows. */
export type Matrix3 = readonly [Vector3, Vector3, Vector3];

export function mapVector(vector: Vector3, mapComponent: (component: number, index: number) => number): Vector3 {
  'worklet';
  return [mapComponent(vector[0], 0), mapComponent(vector[1], 1), mapComponent(vector[2], 2)];
}

export function getDotProduct(first: Vector3, second: Vector3): number {
  'worklet';
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function transformVector(matrix: Matrix3, vector: Vector3): Vector3 {
  'worklet';
  return [getDotProduct(matrix[0], vector), getDotProduct(matrix[1], vector), getDotProduct(matrix[2], vector)];
}

export function transposeMatrix(matrix: Matrix3): Matrix3 {
  'worklet';
  return [
    [matrix[0][0], matrix[1][0], matrix[2][0]],
    [matrix[0][1], matrix[1][1], matrix[2][1]],
    [matrix[0][2], matrix[1][2], matrix[2][2]],
  ];
}

export function multiplyMatrices(left: Matrix3, right: Matrix3): Matrix3 {
  'worklet';
  const columns = transposeMatrix(right);
  return [transformVector(columns, left[0]), transformVector(columns, left[1]), transformVector(columns, left[2])];
}

export function createDiagonalMatrix(diagonal: Vector3): Matrix3 {
  'worklet';
  return [
    [diagonal[0], 0, 0],
    [0, diagonal[1], 0],
    [0, 0, diagonal[2]],
  ];
}

function getCrossProduct(first: Vector3, second: Vector3): Vector3 {
  'worklet';
  return [
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  ];
}

export function invertMatrix(matrix: Matrix3): Matrix3 {
  'worklet';
  const cofactors: Matrix3 = [
    getCrossProduct(matrix[1], matrix[2]),
    getCrossProduct(matrix[2], matrix[0]),
    getCrossProduct(matrix[0], matrix[1]),
  ];
  const scale = 1 / getDotProduct(matrix[0], cofactors[0]);
  return multiplyMatrices(transposeMatrix(cofactors), createDiagonalMatrix([scale, scale, scale]));
}
