import { Skia, TileMode, type SkCanvas } from '@shopify/react-native-skia';
import type { Layer } from '../../domain/editStack/layer';
import type { Template, TemplateShape } from '../../domain/editStack/template';
import type { Size } from '../../domain/geometry';
import type { FrameContent } from '../frame';
import { createPaint } from '../paint';
import { disposeAfterFrame, runInFrameScope } from '../renderContext';
import { drawLayers } from './drawLayers';
import type { LayerResources } from './layerResources';

/** What a composition draws besides its clips, at one instant. */
export interface Graphics {
  backgroundColor?: string;
  template?: Template;
  layers: Layer[];
  resources: LayerResources;
}

function drawShapes(canvas: SkCanvas, shapes: TemplateShape[], templateSize: Size, outputSize: Size): void {
  'worklet';
  canvas.save();
  canvas.scale(outputSize.width / templateSize.width, outputSize.height / templateSize.height);
  for (const { path: pathData, color, strokeWidth, blurSigma } of shapes) {
    const path = Skia.Path.MakeFromSVGString(pathData);
    if (!path) throw new Error(`Invalid SVG path data in a template: ${pathData}`);
    const paint = createPaint(color, strokeWidth);
    if (blurSigma)
      paint.setImageFilter(disposeAfterFrame(Skia.ImageFilter.MakeBlur(blurSigma, blurSigma, TileMode.Decal)));
    canvas.drawPath(disposeAfterFrame(path), paint);
  }
  canvas.restore();
}

/** Draws a composition in order: its template's background, its clips, the template's foreground, and its layers. */
export function drawWithGraphics(
  canvas: SkCanvas,
  graphics: Graphics | undefined,
  size: Size,
  drawClips: (content: FrameContent) => void,
): void {
  'worklet';
  if (!graphics) {
    drawClips('image');
    return;
  }
  const { backgroundColor, template, layers, resources } = graphics;
  runInFrameScope(() => {
    if (backgroundColor) canvas.drawRect({ x: 0, y: 0, ...size }, createPaint(backgroundColor));
    if (template) drawShapes(canvas, template.background, template.size, size);
    drawClips('image');
    if (template) drawShapes(canvas, template.foreground, template.size, size);
    drawLayers(canvas, [...(template?.labels ?? []), ...layers], {
      size,
      resources,
      drawMatte: () => drawClips('subjectMatte'),
    });
  });
}
