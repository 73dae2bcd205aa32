import { adjustTool } from '../../editing/tools/adjust/adjustTool';
import { looksTool } from '../../editing/tools/looks/looksTool';
import type { Tool } from '../../editing/tools/Tool';

/** The tool rail, from left to right. */
export const EDITOR_TOOLS: readonly Tool[] = [looksTool, adjustTool];
