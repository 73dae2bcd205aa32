import { mapVector } from '../../../domain/color/matrix';
import { isOperationActive, type Frame, type LutTexture } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { createImageShader } from '../../image';
import type { ShaderCode } from '../../shader';
import { CHANNELS_SKSL } from '../../sksl/color';
import { getCubeSksl, getShaperSksl } from './lutSksl';

/** An SkSL expression of type `float3` with the code that it depends on. */
interface ColorExpression extends Required<ShaderCode> {
  expression: string;
}

/** Returns `input` mapped through `table`, or `input` itself if the LUT has no such table. */
function appendLookup(
  input: ColorExpression,
  table: LutTexture | null,
  name: string,
  getSksl: (name: string) => string,
): ColorExpression {
  'worklet';
  if (!table) return input;
  return {
    uniforms: {
      ...input.uniforms,
      [`${name}Size`]: table.size,
      [`${name}DomainMin`]: table.domainMin,
      [`${name}DomainScale`]: mapVector(table.domainMax, (max, channel) => 1 / (max - table.domainMin[channel])),
    },
    children: { ...input.children, [`${name}Atlas`]: createImageShader(table.atlas, 'nearest') },
    definitions: [...input.definitions, getSksl(name)],
    expression: `${name}Lookup(saturate((${input.expression} - ${name}DomainMin) * ${name}DomainScale) * (${name}Size - 1.0))`,
  };
}

export function createLookStage(frame: Frame): GradeStage | null {
  'worklet';
  const { look } = frame.resources;
  const { lookId, lookStrength } = frame.editStack;
  if (lookId === null || !look || !isOperationActive(frame, 'look', [lookStrength])) return null;
  const input = {
    uniforms: { lookStrength: lookStrength / 100 },
    children: {},
    definitions: [CHANNELS_SKSL],
    expression: 'color',
  };
  const shaped = appendLookup(input, look.shaper, 'lookShaper', getShaperSksl);
  const { expression, ...code } = appendLookup(shaped, look.cube, 'lookCube', getCubeSksl);
  return {
    ...code,
    encoding: 'display',
    statement: `color = mix(saturate(color), saturate(${expression}), lookStrength);`,
  };
}
