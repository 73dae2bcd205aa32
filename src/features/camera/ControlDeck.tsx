import Blend from 'lucide-react-native/icons/blend';
import Grid from 'lucide-react-native/icons/grid-3x3';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Dials } from '../../domain/camera/dials';
import type { Project } from '../../domain/project';
import { ProjectThumbnail } from '../../editing/projects/ProjectThumbnail';
import type { LiveCamera } from '../../jobs/capture/LiveCamera';
import { colors, layout, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { CameraHost } from './CameraHost';
import { CaptionedButton } from './CaptionedButton';
import { AssistPanel } from './panels/AssistPanel';
import { DialsPanel } from './panels/DialsPanel';
import { LooksPanel } from './panels/LooksPanel';
import type { ViewfinderFeed } from './useViewfinder';

const PANEL_ICONS = { looks: Blend, dials: SlidersHorizontal, assist: Grid };

type PanelName = keyof typeof PANEL_ICONS;

interface ControlDeckProps {
  host: CameraHost;
  camera: LiveCamera | undefined;
  feed: ViewfinderFeed;
  /** The latest capture since this screen mounted. */
  latestProject: Project | null | undefined;
  shutter: ReactNode;
}

/** The shutter row, with the open panel above it. Pressing that panel's button closes it and enlarges the viewfinder. */
export function ControlDeck({ host, camera, feed, latestProject, shutter }: ControlDeckProps) {
  const { t } = useTranslation();
  const [panelName, setPanelName] = useState<PanelName | null>('looks');
  const [dials, setDials] = useState<Dials>({});
  useEffect(() => camera?.setDials(dials), [camera, dials]);

  const renderPanelButton = (name: PanelName) => (
    <CaptionedButton
      icon={PANEL_ICONS[name]}
      caption={t(`camera.panels.${name}`)}
      aria-expanded={name === panelName}
      isHighlighted={name === panelName}
      style={layout.fill}
      onPress={() => setPanelName(name === panelName ? null : name)}
    />
  );

  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.panel}>
        {panelName === 'looks' && <LooksPanel feed={feed} isLocked={host.isLocked} />}
        {panelName === 'dials' && camera && <DialsPanel camera={camera} dials={dials} onChange={setDials} />}
        {panelName === 'assist' && <AssistPanel />}
      </ScrollView>
      <View style={styles.shutterRow}>
        <View style={[layout.fill, layout.centered]}>
          {latestProject && (
            <Touchable
              aria-label={t('camera.latestCapture')}
              style={[layout.centered, styles.thumbnail]}
              onPress={() => host.openProject(latestProject.id)}
            >
              <ProjectThumbnail project={latestProject} />
            </Touchable>
          )}
        </View>
        {renderPanelButton('looks')}
        {shutter}
        {renderPanelButton('dials')}
        {renderPanelButton('assist')}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '36%' },
  shutterRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  thumbnail: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.surface },
});
