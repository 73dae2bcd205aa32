import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { EditStack } from '../../domain/editStack/editStack';
import { renderPreview, type PreviewRequest } from '../../jobs/renderPreview';
import { Icon } from '../../ui/Icon';
import { colors, layout, radii } from '../../ui/theme';

interface GradedImageProps extends PreviewRequest {
  style: StyleProp<ViewStyle>;
}

/** A still render of `source` with `editStack`. It is an ordinary image, so a list may hold any number of them. */
export function GradedImage({ source, editStack, maxEdge, style }: GradedImageProps) {
  const services = useServices();
  // Serialized, so that an equal stack in a new object renders nothing.
  const stackJson = JSON.stringify(editStack);
  const renderUri = useCallback(
    (signal: AbortSignal) =>
      renderPreview(services, { source, editStack: JSON.parse(stackJson) as EditStack, maxEdge }, signal),
    [services, source, stackJson, maxEdge],
  );
  const { value: uri, error } = useAsync(renderUri);
  return (
    <View style={[layout.centered, styles.frame, style]}>
      {uri !== undefined && <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
      {error !== undefined && <Icon glyph={TriangleAlert} color="textMuted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.image, backgroundColor: colors.surface },
});
