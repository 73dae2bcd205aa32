import type { Selection } from '../../domain/editStack/selection';
import { clamp } from '../../domain/math';
import { getTileOrigin } from '../../domain/segmentation/segmentationFile';
import type { Frame } from '../frame';
import { createImageShader, createStretchedShader } from '../image';
import type { ShaderCode } from '../shader';

const SKY_STEEPNESS = 8;
const SUBJECT_STEEPNESS = 15;

/** A float expression. It reads the variables that `createCoverageStage` and `createSourceColorStage` declare. */
export interface CoverageCode extends ShaderCode {
  expression: string;
}

export const EMPTY_COVERAGE: CoverageCode = { expression: '0.0' };

/** Interpolates between the two samples around the frame's time. A still of a clip shows its first kept frame. */
function getSegmentationCode(frame: Frame, { id, kind }: Selection, name: string): CoverageCode {
  'worklet';
  const segmentation = frame.resources.selections[id]?.segmentation;
  if (!segmentation) return EMPTY_COVERAGE;
  const { atlas, atlasIndex, layout } = segmentation;
  const timeMs = frame.time?.sourceTimeMs ?? frame.editStack.trim.inMs;
  const index = clamp((timeMs - layout.startMs) / layout.intervalMs, 0, layout.sampleCount - 1);
  const atlasName = `segmentationAtlas${atlasIndex}`;
  const [earlier, later] = ['xy', 'zw'].map(
    (origin) => `float4(${atlasName}.eval(${name}Tiles.${origin} + getTileCoordinates(sourcePoint, ${name}Grid)))`,
  );
  return {
    uniforms: {
      [`${name}Tiles`]: [...getTileOrigin(layout, Math.floor(index)), ...getTileOrigin(layout, Math.ceil(index))],
      [`${name}Grid`]: [layout.gridSize.width, layout.gridSize.height],
      [`${name}Blend`]: index % 1,
      [`${name}Steepness`]: kind === 'sky' ? SKY_STEEPNESS : SUBJECT_STEEPNESS,
    },
    children: { [atlasName]: createImageShader(atlas, 'linear') },
    expression: `getSegmentationCoverage(mix(${earlier}, ${later}, ${name}Blend), sourceSignal, ${name}Steepness)`,
  };
}

function getShapeCode(frame: Frame, selection: Selection, name: string): CoverageCode {
  'worklet';
  const { start, end, hue, tolerance, minLuminance, maxLuminance, feather } = selection;
  const ends = [start.x, start.y, end.x, end.y];
  const luminances = [minLuminance / 100, maxLuminance / 100];
  switch (selection.kind) {
    case 'subject':
    case 'sky':
      return getSegmentationCode(frame, selection, name);
    case 'linear':
      return {
        uniforms: { [`${name}Ends`]: ends },
        expression: `getLinearCoverage(sourcePoint, ${name}Ends, sourceAspect)`,
      };
    case 'radial':
      return {
        uniforms: { [`${name}Ends`]: ends, [`${name}Feather`]: feather / 100 },
        expression: `getRadialCoverage(sourcePoint, ${name}Ends, ${name}Feather)`,
      };
    case 'colorRange':
      if (hue === null) return EMPTY_COVERAGE;
      return {
        uniforms: { [`${name}Range`]: [hue, tolerance] },
        expression: `getHueCoverage(sourceColor, ${name}Range)`,
      };
    case 'luminanceRange':
      return {
        uniforms: { [`${name}Range`]: [Math.min(...luminances), Math.max(...luminances), feather / 100] },
        expression: `getLumaCoverage(saturate(sourceColor), ${name}Range)`,
      };
    case 'brush':
      return EMPTY_COVERAGE;
  }
}

/** Returns the coverage of `selection`, with its refinements and inversion. `name` prefixes its uniforms. */
export function getCoverageCode(frame: Frame, selection: Selection, name: string): CoverageCode {
  'worklet';
  const code = { ...getShapeCode(frame, selection, name) };
  const paint = frame.resources.selections[selection.id]?.paint;
  if (paint) {
    const atlasName = `paintAtlas${paint.atlasIndex}`;
    code.children = { ...code.children, [atlasName]: createStretchedShader(paint.atlas, { width: 1, height: 1 }) };
    code.expression = `applyPaint(${code.expression}, ${atlasName}.eval(sourcePoint)[${paint.channelIndex}])`;
  }
  if (selection.invert) code.expression = `(1.0 - ${code.expression})`;
  return code;
}
