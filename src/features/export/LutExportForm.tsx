import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { useTier } from '../../context/tier';
import { CAMERA_ENCODINGS } from '../../domain/color/cameraEncodings';
import type { EditStack } from '../../domain/editStack/editStack';
import { listOmittedEdits, LUT_EXPORT_SIZES } from '../../domain/lut/lutExport';
import type { Project } from '../../domain/project';
import { createLutExportTask } from '../../jobs/exportLut';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { ExportControls } from './ExportControls';

export function LutExportForm({ project, editStack }: { project: Project; editStack: EditStack }) {
  const { t } = useTranslation();
  const services = useServices();
  const tier = useTier();
  const [size, setSize] = useState<number>(LUT_EXPORT_SIZES[0]);
  const [includesConversion, setIncludesConversion] = useState(editStack.logTo709);
  const encoding = editStack.sourceOverride.encoding ?? project.sourceEncoding;
  const omittedNames = listOmittedEdits(editStack).map((name) => t(`shoot.lut.edits.${name}`));
  return (
    <>
      <SegmentedControl
        label={t('exporting.resolution')}
        options={LUT_EXPORT_SIZES.map((value) => ({ value, label: t('luts.size', { size: value }) }))}
        selectedValue={size}
        onSelect={setSize}
      />
      {encoding && (
        <SwitchRow
          label={t('shoot.lut.includeConversion', { name: CAMERA_ENCODINGS[encoding].name })}
          value={includesConversion}
          onChange={setIncludesConversion}
        />
      )}
      <Text color="textMuted">
        {omittedNames.length > 0 ? t('shoot.lut.omitted', { names: omittedNames.join(', ') }) : t('shoot.lut.complete')}
      </Text>
      <ExportControls
        isShareOnly
        task={createLutExportTask(services, { project, editStack, size, includesConversion, tier })}
      />
    </>
  );
}
