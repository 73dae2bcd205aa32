import type { SkPicture } from '@shopify/react-native-skia';
import { CUBE_ATLAS_COLUMN_COUNT, getCubeAtlasSize } from '../domain/lut/lut';
import type { Frame } from './frame';
import { fuseStages, type GradeStage } from './gradeStage';
import { getCubeSksl } from './operations/look/lutSksl';
import { createPassShader, recordPass } from './passes/pass';
import { getRenderContext } from './renderContext';
import { drawShader } from './shader';
import { CHANNELS_SKSL } from './sksl/color';

export const GRADE_TABLE_SIZE = 65;

const ATLAS_SIZE = getCubeAtlasSize(GRADE_TABLE_SIZE);

/** The points of each axis at which the input is 0 and 1. */
export type TableDomain = readonly [black: number, white: number];

const TABLE_INPUT_SKSL = `
float3 getTableInput(float2 position) {
  float2 slice = floor(position / ${GRADE_TABLE_SIZE}.0);
  float3 point = float3(floor(position) - slice * ${GRADE_TABLE_SIZE}.0, slice.y * ${CUBE_ATLAS_COLUMN_COUNT}.0 + slice.x);
  return (point - tableDomain.x) / (tableDomain.y - tableDomain.x);
}`;

/** Skia keeps the texture of a picture, so a table is rendered once for all tiles and video frames. */
function getTablePicture({ editStack, resources }: Frame, stages: GradeStage[]): SkPicture {
  'worklet';
  const context = getRenderContext();
  const key = JSON.stringify([
    stages.map(({ statement, uniforms }) => [statement, uniforms]),
    editStack.curves,
    resources.look?.id,
  ]);
  if (context.gradeTable?.key !== key) {
    context.gradeTable?.picture.dispose();
    context.gradeTable = {
      key,
      picture: recordPass((canvas) => drawShader(canvas, fuseStages(stages), ATLAS_SIZE), ATLAS_SIZE),
    };
  }
  return context.gradeTable.picture;
}

/** Returns one lookup in place of `stages`, which depend on color alone and read no texture but the curves and the look. */
export function tabulateStages(frame: Frame, stages: GradeStage[], domain: TableDomain): GradeStage {
  'worklet';
  const inputStage: GradeStage = {
    encoding: stages[0].encoding,
    uniforms: { tableDomain: domain },
    definitions: [TABLE_INPUT_SKSL],
    statement: 'color = getTableInput(position);',
  };
  return {
    encoding: 'display',
    uniforms: { tableSize: GRADE_TABLE_SIZE, tableDomain: domain },
    children: { tableAtlas: createPassShader(getTablePicture(frame, [inputStage, ...stages]), 'nearest') },
    definitions: [CHANNELS_SKSL, getCubeSksl('table')],
    statement: 'color = tableLookup(clamp(mix(tableDomain.xxx, tableDomain.yyy, color), 0.0, tableSize - 1.0));',
  };
}
