import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../domain/geometry';
import { MeasuredView } from '../../ui/MeasuredView';
import { colors } from '../../ui/theme';
import type { Tool } from '../tools/Tool';
import { ToolRail } from '../tools/ToolRail';

/** Every tool gets the same height, so the image does not move when the tool changes. */
const PANEL_HEIGHT = 198;

export interface ToolSelection {
  /** The first tool is open if this is not one of the workspace's tools. */
  selectedTool: Tool | undefined;
  onSelectTool: (tool: Tool) => void;
}

interface WorkspaceProps extends ToolSelection {
  /** Empty for a read-only edit. */
  tools: readonly Tool[];
  renderCanvas: (viewSize: Size) => ReactNode;
  /** Shown between the canvas and the panel. */
  children?: ReactNode;
}

/** The canvas, panel and rail of the enclosing edit session. It knows nothing about projects or saving. */
export function Workspace({ tools, selectedTool, onSelectTool, renderCanvas, children }: WorkspaceProps) {
  const tool = tools.find((candidate) => candidate === selectedTool) ?? tools.at(0);
  return (
    <>
      <MeasuredView style={styles.canvas}>{renderCanvas}</MeasuredView>
      {children}
      {tool && (
        <>
          <View style={styles.panel}>
            <tool.Panel />
          </View>
          {tools.length > 1 && <ToolRail tools={tools} selectedTool={tool} onSelect={onSelectTool} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  panel: { height: PANEL_HEIGHT },
});
