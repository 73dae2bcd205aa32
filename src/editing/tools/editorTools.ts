import { adjustTool } from './adjust/adjustTool';
import { cropTool } from './crop/cropTool';
import { curvesTool } from './curves/curvesTool';
import { fxTool } from './fx/fxTool';
import { hslTool } from './hsl/hslTool';
import { looksTool } from './looks/looksTool';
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
  fxTool,
  overlaysTool,
  textTool,
  cropTool,
  sourceTool,
];
