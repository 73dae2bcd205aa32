import Info from 'lucide-react-native/icons/info';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { NEUTRAL_EDIT_STACK, type EditStack } from '../../domain/editStack/editStack';
import { createHistory, type History } from '../../domain/history';
import { EditorCanvas } from '../../editing/canvas/EditorCanvas';
import { RawSwitch } from '../../editing/raw/RawSwitch';
import { EditSessionProvider } from '../../editing/session/EditSessionProvider';
import { HistoryButtons } from '../../editing/session/HistoryButtons';
import { useAutosavedHistory } from '../../editing/session/useAutosavedHistory';
import { ToolRail } from '../../editing/tools/ToolRail';
import type { OpenedProject } from '../../jobs/openProject';
import { saveEditHistory } from '../../storage/projectRepository';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { MeasuredView } from '../../ui/MeasuredView';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { colors, layout, spacing } from '../../ui/theme';
import { EDITOR_TOOLS } from './editorTools';

/** Every tool gets the same height, so the image does not move when the tool changes. */
const PANEL_HEIGHT = 198;

interface ProjectEditorProps extends OpenedProject {
  onSourceChange: () => void;
}

export function ProjectEditor({
  project,
  history: storedHistory,
  preview,
  thumbnailSource,
  onSourceChange,
}: ProjectEditorProps) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const [tool, setTool] = useState(EDITOR_TOOLS[0]);
  const saveHistory = useCallback(
    (history: History<EditStack>) => saveEditHistory(services, project.id, history),
    [services, project.id],
  );
  const controls = useAutosavedHistory(storedHistory ?? createHistory(NEUTRAL_EDIT_STACK), saveHistory);
  const isReadOnly = storedHistory === null;

  return (
    <EditSessionProvider
      editStack={controls.history.present}
      thumbnailSource={thumbnailSource}
      applyChanges={controls.applyChanges}
    >
      <ScreenHeader title={project.name} onBack={() => navigation.goBack()}>
        <HistoryButtons controls={controls} />
        <IconButton
          label={t('info.title')}
          icon={Info}
          onPress={() => navigation.navigate('Info', { projectId: project.id })}
        />
        <Button
          isCompact
          variant="primary"
          label={t('exporting.title')}
          disabled={isReadOnly}
          style={styles.exportButton}
          onPress={() => navigation.navigate('Export', { projectId: project.id })}
        />
      </ScreenHeader>
      <View style={layout.fill}>
        <MeasuredView style={styles.canvas}>
          {(viewSize) => <EditorCanvas mediaSource={project} preview={preview} viewSize={viewSize} />}
        </MeasuredView>
        <RawSwitch project={project} onSwitch={onSourceChange} />
      </View>
      {isReadOnly ? (
        <Text role="alert" style={styles.notice}>
          {t('errors.editStackTooNew')}
        </Text>
      ) : (
        <>
          <View style={styles.panel}>
            <tool.Panel />
          </View>
          <ToolRail tools={EDITOR_TOOLS} selectedTool={tool} onSelect={setTool} />
        </>
      )}
    </EditSessionProvider>
  );
}

const styles = StyleSheet.create({
  exportButton: { marginHorizontal: spacing.sm },
  canvas: { flex: 1, backgroundColor: colors.canvas },
  panel: { height: PANEL_HEIGHT },
  notice: { padding: spacing.xl, textAlign: 'center' },
});
