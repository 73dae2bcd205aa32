import { parseEditStack } from '../../../src/domain/editStack/editStack';
import { splitIntoTiles, toFractionRect } from '../../../src/domain/geometry';
import { drawFrame } from '../../../src/render/drawFrame';
import { NO_RENDER_RESOURCES } from '../../../src/render/frame';
import { createRasterImage } from '../../../src/render/image';
import { renderPixels, TILE_EDGE } from '../../../src/render/offscreen';
import { getOverviewRegion, getSourceRegion } from '../../../src/render/sourceRegion';

function readRegion({ data, ...sourceSize }, region) {
  const pixels = new Uint8Array(region.width * region.height * 4);
  for (let y = 0; y < region.height; y++) {
    const offset = ((region.y + y) * sourceSize.width + region.x) * 4;
    pixels.set(data.subarray(offset, offset + region.width * 4), y * region.width * 4);
  }
  return {
    image: createRasterImage(pixels.buffer, region, 'rgba8'),
    bounds: toFractionRect(region, sourceSize),
    sourceSize,
  };
}

/** Returns the rendered RGBA tiles of `chart`. Like an export, each tile has only the source region that it declares. */
globalThis.renderChartTiles = ({ chart, size, tileEdge = TILE_EDGE, time, ...fields }) => {
  const editStack = parseEditStack(fields);
  const wholeRegion = { x: 0, y: 0, width: chart.width, height: chart.height };
  const overview = getOverviewRegion(chart, editStack) ? readRegion(chart, wholeRegion) : undefined;
  const tiles = splitIntoTiles(size, tileEdge).map((tile) => {
    const source = readRegion(chart, time ? wholeRegion : getSourceRegion(chart, editStack, size, tile).region);
    const frame = { size, source, overview, editStack, time, resources: NO_RENDER_RESOURCES };
    const data = new Uint8Array(renderPixels(tile, (canvas) => drawFrame(canvas, frame)));
    source.image.dispose();
    return { ...tile, data };
  });
  overview?.image.dispose();
  return tiles;
};
