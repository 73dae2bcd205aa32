import Brush from 'lucide-react-native/icons/brush';
import { useTranslation } from 'react-i18next';
import { createEmptySubject, isEmptySubject } from '../../domain/layers/clipSubjects';
import { Button } from '../../ui/Button';
import { SelectionControls } from '../selection/SelectionControls';
import { useEditSession } from '../session/EditSession';
import { PanelHeader } from '../tools/PanelHeader';
import type { Tool } from '../tools/Tool';

function SubjectPanel() {
  const { t } = useTranslation();
  const { editStack, applyChanges } = useEditSession();
  const { subject } = editStack;
  const clearSubject = () => applyChanges({ subject: createEmptySubject() });
  // `ClipSubjectsProvider` segments a clip whose subject is null.
  const detectSubject = () => applyChanges({ subject: null });
  return (
    <>
      {isEmptySubject(subject) ? (
        <PanelHeader text={t('layers.paintHint')}>
          <Button isCompact label={t('layers.detect')} onPress={detectSubject} />
        </PanelHeader>
      ) : (
        <PanelHeader text={t('layers.refineHint')}>
          <Button isCompact label={t('eraser.clear')} onPress={clearSubject} />
        </PanelHeader>
      )}
      {subject && <SelectionControls key={subject.id} selection={subject} />}
    </>
  );
}

/** Refines the `subject` of a timeline clip or a template slot. */
export const subjectTool: Tool = {
  labelKey: 'layers.refine',
  icon: Brush,
  Panel: SubjectPanel,
  hasChanges: ({ subject }) => Boolean(subject?.paintUri),
};
