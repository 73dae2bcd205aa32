import { Fragment, useContext, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getOcclusion } from '../../domain/editStack/stackSelections';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/ChipRow';
import type { CanvasOverlay } from '../canvas/CanvasOverlay';
import { SelectionControls } from '../selection/SelectionControls';
import { useCanvasOverlay } from '../session/useCanvasOverlay';
import { ClipSubjectsContext } from '../subjects/ClipSubjects';
import { PanelHeader } from '../tools/PanelHeader';
import { BlendControls } from './BlendControls';
import { CompositionDepthControls } from './CompositionDepthControls';
import { DepthControls } from './DepthControls';
import { LayerBar, type LayerBarProps } from './LayerBar';
import { LayerHandles } from './LayerHandles';
import { TransformControls } from './TransformControls';

const DEPTH_TAB_INDEX = 2;

export interface LayerTab {
  label: string;
  content: ReactNode;
}

interface LayerEditorProps extends LayerBarProps {
  /** The tool's own tabs. The first one opens first. */
  tabs: LayerTab[];
}

/** Puts the layer gestures on the canvas while it is mounted. */
function LayerCanvasOverlay({ layer: { id, kind }, selectLayer }: LayerBarProps) {
  const overlay = useMemo<CanvasOverlay>(
    () => ({
      handlesPinch: true,
      renderContent: (props) => <LayerHandles {...props} kind={kind} selectedId={id} onSelect={selectLayer} />,
    }),
    [id, kind, selectLayer],
  );
  useCanvasOverlay(overlay);
  return null;
}

/** The panel of the selected overlay or text. */
export function LayerEditor({ tabs: [firstTab, ...otherTabs], ...barProps }: LayerEditorProps) {
  const { t } = useTranslation();
  const clipSubjects = useContext(ClipSubjectsContext);
  const [tabIndex, setTabIndex] = useState(clipSubjects?.returnLayerId === barProps.layer.id ? DEPTH_TAB_INDEX : 0);
  const [isRefining, setIsRefining] = useState(false);
  const { layer } = barProps;
  const occlusion = useMemo(() => getOcclusion(layer), [layer]);

  if (isRefining && layer.behindSubject) {
    return (
      <>
        <PanelHeader text={t('layers.refineHint')}>
          <Button isCompact label={t('studio.done')} onPress={() => setIsRefining(false)} />
        </PanelHeader>
        <SelectionControls key={layer.id} selection={occlusion} />
      </>
    );
  }

  const depthControls = clipSubjects ? (
    <CompositionDepthControls layer={layer} />
  ) : (
    <DepthControls layer={layer} onRefine={() => setIsRefining(true)} />
  );
  const tabs = [
    firstTab,
    { label: t('layers.tabs.transform'), content: <TransformControls layer={layer} /> },
    { label: t('layers.tabs.depth'), content: depthControls },
    ...otherTabs,
    { label: t('layers.tabs.blend'), content: <BlendControls layer={layer} /> },
  ];
  return (
    <>
      <LayerCanvasOverlay {...barProps} />
      <LayerBar {...barProps} />
      <ChipRow
        options={tabs.map(({ label }, value) => ({ value, label }))}
        selectedValue={tabIndex}
        onSelect={setTabIndex}
      />
      <Fragment key={tabIndex}>{tabs[tabIndex].content}</Fragment>
    </>
  );
}
