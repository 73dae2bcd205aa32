import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { scaleSize } from '../../domain/geometry';
import { SCOPE_PLOT_SIZE, SCOPE_TYPES, type ScopeType } from '../../domain/scopes';
import type { Scene } from '../../render/scene';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, layout, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PIXEL_RATIO, PixelCanvas, recordPixelPicture } from '../canvas/PixelCanvas';
import { useEditSession } from '../session/EditSession';
import { drawScope } from './drawScope';
import { useScopePlot } from './useScopePlot';

const VIEW_SIZE = scaleSize(SCOPE_PLOT_SIZE, 1.75);

function Scope({ type, scene }: { type: ScopeType; scene?: SharedValue<Scene> }) {
  const plot = useScopePlot(type, scene);
  const picture = useDerivedValue(() =>
    recordPixelPicture(VIEW_SIZE, (canvas) => drawScope(canvas, type, plot.get(), scaleSize(VIEW_SIZE, PIXEL_RATIO))),
  );
  return (
    <View style={[VIEW_SIZE, styles.plot]}>
      <PixelCanvas picture={picture} />
    </View>
  );
}

/** A button in the corner of the canvas that shows a scope. Tapping the scope steps to the next type. */
export function Scopes({ scene }: { scene?: SharedValue<Scene> }) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const [typeIndex, setTypeIndex] = useState(0);
  // The crop tool needs the corner for its handle.
  if (useEditSession().canvasOverlay?.showsWholeSource) return null;
  const type = SCOPE_TYPES[typeIndex];
  return (
    <View style={styles.corner}>
      <Touchable
        role="switch"
        aria-checked={isShown}
        aria-label={t('shoot.scopes.title')}
        style={layout.centered}
        onPress={() => setIsShown(!isShown)}
      >
        <View style={styles.backdrop}>
          <Icon glyph={isShown ? X : ChartNoAxesColumn} size={18} />
        </View>
      </Touchable>
      {isShown && (
        <Touchable
          accessibilityHint={t('shoot.scopes.next')}
          style={[styles.backdrop, styles.scope]}
          onPress={() => setTypeIndex((typeIndex + 1) % SCOPE_TYPES.length)}
        >
          <Scope type={type} scene={scene} />
          <Text variant="caption">{`${t(`shoot.scopes.${type}`)} ›`}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  backdrop: { padding: spacing.xs, borderRadius: radii.control, backgroundColor: colors.scrim },
  scope: { gap: spacing.xs, marginTop: spacing.sm, backgroundColor: colors.canvas },
  plot: { pointerEvents: 'none' },
});
