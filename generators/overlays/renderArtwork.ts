import sharp, { type Sharp } from 'sharp';
import type { BlendModeName } from '../../src/domain/editStack/layerFields';
import type { Artwork, OverlaySet, Shader } from './OverlaySet';
import { createElement } from './svg';

const SMOOTH_MAX_EDGE = 1024;
/** SVG is drawn beyond the unit square, so that a blur does not fade at the edges. */
const SVG_MARGIN = 1 / 32;

/** The colors that leave the photo unchanged. An opaque file is much smaller than one with alpha. */
const NEUTRAL_COLORS: Partial<Record<BlendModeName, string>> = {
  screen: '#000000',
  multiply: '#ffffff',
  hardLight: '#808080',
};

function renderShader(shader: Shader, edge: number): Sharp {
  const pixels = new Uint8ClampedArray(edge * edge * 4).fill(255);
  for (let index = 0; index < edge * edge; index++) {
    const color = shader(((index % edge) + 0.5) / edge, (Math.floor(index / edge) + 0.5) / edge);
    for (let channel = 0; channel < color.length; channel++) pixels[index * 4 + channel] = 255 * color[channel];
  }
  return sharp(pixels, { raw: { width: edge, height: edge, channels: 4 } });
}

function renderSvg(elements: string, edge: number): Promise<Buffer> {
  const span = 1 + 2 * SVG_MARGIN;
  const viewBox = `${-SVG_MARGIN} ${-SVG_MARGIN} ${span} ${span}`;
  const svg = createElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width: edge * span, height: edge * span, viewBox },
    elements,
  );
  return sharp(Buffer.from(svg))
    .extract({ left: edge * SVG_MARGIN, top: edge * SVG_MARGIN, width: edge, height: edge })
    .raw()
    .toBuffer();
}

/** Renders `artwork` as a square image. `outputEdge` must be a multiple of 32. */
export async function renderArtwork(
  artwork: Artwork,
  { blendMode, isSmooth }: OverlaySet,
  outputEdge: number,
): Promise<Sharp> {
  const edge = isSmooth ? Math.min(outputEdge, SMOOTH_MAX_EDGE) : outputEdge;
  const shader = [artwork].flat().find((part) => typeof part === 'function');
  const elements = [artwork].flat().find((part) => typeof part === 'string');
  const raw = { width: edge, height: edge, channels: 4 } as const;
  const image = shader
    ? renderShader(shader, edge)
    : sharp({ create: { ...raw, background: NEUTRAL_COLORS[blendMode] ?? '#00000000' } });
  if (elements) image.composite([{ input: await renderSvg(elements, edge), raw }]);
  return sharp(await image.raw().toBuffer(), { raw }).resize(outputEdge);
}
