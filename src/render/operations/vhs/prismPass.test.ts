import { getMaxDifference } from '../../../../test/support/images';
import { createColorFrame, GRAY_RAMP } from '../../../../test/support/renderColors';
import { createGradeShader } from '../../gradeShader';
import { renderPixels } from '../../offscreen';
import { runInFrameScope } from '../../renderContext';
import { drawShader } from '../../shader';
import { applyPrism } from '../prism/prism';
import { applyVhs } from './vhs';

const size = { width: 512, height: 8 };
const createFrame = (types) => createColorFrame(GRAY_RAMP, { fx: types.map((type) => ({ type })) }, { size });

/** `applyVhs` adds its pass only if `vhsFrame` has Prism too. */
function renderVhsAfterPrism(vhsFrame) {
  const prismFrame = createFrame(['prism']);
  return runInFrameScope(() => {
    const shader = applyVhs(applyPrism(createGradeShader(prismFrame), prismFrame), vhsFrame);
    return new Uint8Array(
      renderPixels({ x: 0, y: 3, ...size, height: 1 }, (canvas) => drawShader(canvas, shader, size)),
    );
  });
}

test('the pass between Prism and VHS changes a ramp by at most 2 code values', () => {
  const [withPass, withoutPass] = [['prism', 'vhs'], ['vhs']].map(createFrame).map(renderVhsAfterPrism);
  expect(getMaxDifference(withPass, withoutPass)).toBeLessThanOrEqual(2);
});
