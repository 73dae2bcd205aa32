import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../ui/ChipRow';
import type { CanvasOverlay } from '../canvas/CanvasOverlay';
import { useCanvasOverlay } from '../session/useCanvasOverlay';
import { BlendControls } from './BlendControls';
import { LayerBar, type LayerBarProps } from './LayerBar';
import { LayerHandles } from './LayerHandles';
import { TransformControls } from './TransformControls';

export interface LayerTab {
  label: string;
  content: ReactNode;
}

interface LayerEditorProps extends LayerBarProps {
  /** The tool's own tabs: the first one leads, and the others follow those that every layer has. */
  tabs: LayerTab[];
}

/** The panel of the selected overlay or text, which also puts the layer gestures on the canvas. */
export function LayerEditor({ tabs: [firstTab, ...otherTabs], ...barProps }: LayerEditorProps) {
  const { t } = useTranslation();
  const [tabIndex, setTabIndex] = useState(0);
  const { layer, selectLayer } = barProps;
  const { id, kind } = layer;
  const overlay = useMemo<CanvasOverlay>(
    () => ({
      handlesPinch: true,
      renderContent: (props) => <LayerHandles {...props} kind={kind} selectedId={id} onSelect={selectLayer} />,
    }),
    [id, kind, selectLayer],
  );
  useCanvasOverlay(overlay);

  const tabs = [
    firstTab,
    { label: t('layers.tabs.transform'), content: <TransformControls layer={layer} /> },
    ...otherTabs,
    { label: t('layers.tabs.blend'), content: <BlendControls layer={layer} /> },
  ];
  return (
    <>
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
