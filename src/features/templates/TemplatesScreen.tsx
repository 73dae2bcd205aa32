import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { getAssets, type Asset } from '../../domain/asset';
import {
  TEMPLATE_CATEGORIES,
  TEMPLATE_FORMATS,
  type TemplateCategory,
  type TemplateFormat,
} from '../../domain/editStack/template';
import { useClipPicker } from '../../editing/projects/useClipPicker';
import { createTemplateProject } from '../../jobs/templates/createTemplateProject';
import { ChipRow } from '../../ui/ChipRow';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TemplateGrid } from './TemplateGrid';

const CATEGORY_FILTERS = ['all', ...TEMPLATE_CATEGORIES] as const;

export function TemplatesScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const { showError } = useDialogs();
  // A hidden grid would render its previews again after every edit of a recent photo.
  const isFocused = useIsFocused();
  const [category, setCategory] = useState<TemplateCategory | 'all'>('all');
  const [format, setFormat] = useState<TemplateFormat>('9:16');
  const templates = getAssets('template');
  const chosenTemplate = useRef(templates[0]);
  const { showClipPicker, progressBar } = useClipPicker((clips) =>
    createTemplateProject(services, chosenTemplate.current, clips).then(
      (project) => navigation.navigate('TemplateEditor', { projectId: project.id }),
      showError,
    ),
  );
  const assets = templates.filter(
    (asset) => asset.templateFormat === format && (category === 'all' || asset.category === category),
  );

  function chooseTemplate(asset: Asset) {
    chosenTemplate.current = asset;
    showClipPicker();
  }

  return (
    <Screen hasTabBar>
      <ScreenHeader title={t('tabs.templates')}>
        <ChipRow
          options={TEMPLATE_FORMATS.map((value) => ({ value, label: value }))}
          selectedValue={format}
          onSelect={setFormat}
        />
      </ScreenHeader>
      <ChipRow
        options={CATEGORY_FILTERS.map((value) => ({ value, label: t(`templates.categories.${value}`) }))}
        selectedValue={category}
        onSelect={setCategory}
      />
      {isFocused && <TemplateGrid key={category} assets={assets} onSelect={chooseTemplate} />}
      {progressBar}
    </Screen>
  );
}
