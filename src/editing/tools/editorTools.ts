import { adjustTool } from './adjust/adjustTool';
import { cropTool } from './crop/cropTool';
import { curvesTool } from './curves/curvesTool';
import { eraserTool } from './eraser/eraserTool';
import { fxTool } from './fx/fxTool';
import { hslTool } from './hsl/hslTool';
import { looksTool } from './looks/looksTool';
import { masksTool } from './masks/masksTool';
import { overlaysTool } from './overlays/overlaysTool';
import { sourceTool } from './source/sourceTool';
import { splitToneTool } from './splitTone/splitToneTool';
import { textTool } from './text/textTool';
import type { Tool } from './Tool';

/** The tool rail, from left to right. */
export const EDITOR_TOOLS: readonly Tool[] = [
  looksTool,
  adjustTool,
  curvesTool,
  hslTool,
  splitToneTool,
  masksTool,
  fxTool,
  overlaysTool,
  textTool,
  eraserTool,
  cropTool,
  sourceTool,
];
