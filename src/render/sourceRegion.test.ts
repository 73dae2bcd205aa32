import { parseEditStack } from '../domain/editStack/editStack';
import { getLongEdge, splitIntoTiles } from '../domain/geometry';
import { TILE_EDGE } from './offscreen';
import { getSourceRegion } from './sourceRegion';

test.each(['fisheye', 'prism'])('with %s, each source region of a 9504×6336 export fits a 4096 px texture', (type) => {
  const size = { width: 9504, height: 6336 };
  const editStack = parseEditStack({ fx: [{ type, params: { amount: 100 } }] });
  const regions = splitIntoTiles(size, TILE_EDGE).map((tile) => getSourceRegion(size, editStack, size, tile).region);
  expect(Math.max(...regions.map(getLongEdge))).toBeLessThanOrEqual(4096);
});
