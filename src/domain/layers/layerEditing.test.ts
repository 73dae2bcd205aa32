import { createTextLayer } from '../editStack/textLayer';
import { duplicateLayer, reorderLayer } from './layerEditing';

const layers = ['bottom', 'top'].map((text) => createTextLayer({ text }));

test('reorderLayer swaps a layer with the one above it', () => {
  expect(reorderLayer({ layers }, layers[0], 1).layers).toEqual([layers[1], layers[0]]);
});

test('reorderLayer cannot lower the bottom layer', () => {
  expect(reorderLayer({ layers }, layers[0], -1)).toBeNull();
});

test('duplicateLayer inserts a copy with a new id above the layer', () => {
  const [, copy] = duplicateLayer({ layers }, layers[0]).layers;
  expect(copy.text).toBe('bottom');
  expect(copy.id).not.toBe(layers[0].id);
});
