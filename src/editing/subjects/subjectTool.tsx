import Brush from 'lucide-react-native/icons/brush';
import { useTranslation } from 'react-i18next';
import { SelectionControls } from '../selection/SelectionControls';
import { useEditSession } from '../session/EditSession';
import { PanelHeader } from '../tools/PanelHeader';
import type { Tool } from '../tools/Tool';

function SubjectPanel() {
  const { t } = useTranslation();
  const { subject } = useEditSession().editStack;
  return (
    <>
      <PanelHeader text={t('layers.refineHint')} />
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
