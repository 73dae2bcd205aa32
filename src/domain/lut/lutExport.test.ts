import { parseEditStack } from '../editStack/editStack';
import { formatCube, listOmittedEdits } from './lutExport';
import { parseCube } from './parseCube';

const values = Float32Array.from({ length: 24 }, (_value, index) => index / 32);
const formatText = async (title) => Buffer.from(await formatCube(title, 2, values)).toString();

test('a formatted LUT parses to the same values', async () => {
  expect((await parseCube(await formatText('Coast'))).cube.values).toEqual(values);
});

test('a title cannot add a line to the header', async () => {
  expect(await formatText('a"\nLUT_1D_SIZE 2')).toMatch(/^TITLE "a__LUT_1D_SIZE 2"\nLUT_3D_SIZE 2\n/);
});

test('only the spatial edits in use are listed as omitted', () => {
  expect(listOmittedEdits(parseEditStack({ adjustments: { exposure: 1, vignette: 20 } }))).toEqual(['vignette']);
});
