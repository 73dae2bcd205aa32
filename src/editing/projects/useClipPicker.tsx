import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { Clip } from '../../domain/editStack/editStack';
import { loadProjectClips } from '../../jobs/createTimeline';
import { importMedia } from '../../jobs/importMedia';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useFileImport } from '../importing/useFileImport';
import { useMediaSources } from '../importing/useMediaSources';
import { ProjectPicker } from './ProjectPicker';

/** Lets the user choose photos and videos, from the Library or by importing them, and passes them on as clips. */
export function useClipPicker(onPick: (clips: Clip[]) => unknown): {
  showClipPicker: () => void;
  progressBar: ReactNode;
} {
  const { t } = useTranslation();
  const services = useServices();
  const { showDialog, showMenu } = useDialogs();
  const { runImport, progressBar } = useFileImport((file) => importMedia(services, file));

  async function pickProjects(projectIds: string[] = []) {
    // The RAW and the JPEG of one exposure import as the same project.
    const clips = await loadProjectClips(services, [...new Set(projectIds)]);
    if (clips.length > 0) await onPick(clips);
  }

  const importSources = useMediaSources(async (files) => pickProjects((await runImport(files)).map(({ id }) => id)));
  const librarySource = {
    label: t('organize.myProjects'),
    icon: LayoutGrid,
    onSelect: () => showDialog<string[]>((close) => <ProjectPicker onClose={close} />).then(pickProjects),
  };
  return { showClipPicker: () => showMenu(t('studio.addClips'), [librarySource, ...importSources]), progressBar };
}
