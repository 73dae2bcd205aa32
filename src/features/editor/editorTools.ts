import { adjustTool } from '../../editing/tools/adjust/adjustTool';
import { cropTool } from '../../editing/tools/crop/cropTool';
import { curvesTool } from '../../editing/tools/curves/curvesTool';
import { fxTool } from '../../editing/tools/fx/fxTool';
import { hslTool } from '../../editing/tools/hsl/hslTool';
import { looksTool } from '../../editing/tools/looks/looksTool';
import { sourceTool } from '../../editing/tools/source/sourceTool';
import { splitToneTool } from '../../editing/tools/splitTone/splitToneTool';
import type { Tool } from '../../editing/tools/Tool';

/** The tool rail, from left to right. */
export const EDITOR_TOOLS: readonly Tool[] = [
  looksTool,
  adjustTool,
  curvesTool,
  hslTool,
  splitToneTool,
  fxTool,
  cropTool,
  sourceTool,
];
