import { useCallback, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { useAssetStatus } from '../../context/useAssetStatus';
import { useAsync } from '../../context/useAsync';
import { AssetBadge } from '../assets/AssetBadge';
import { GradedImage } from './GradedImage';

interface BuiltinLookImageProps extends ComponentProps<typeof GradedImage> {
  lookId: string;
}

/** The thumbnail of a catalog look. A LUT is small, so showing it starts the download; until then the image is dimmed. */
export function BuiltinLookImage({ lookId, editStack, style, ...props }: BuiltinLookImageProps) {
  const { assetStore } = useServices();
  const isAvailable = useAssetStatus(lookId).state === 'available';
  // The badge shows the outcome.
  useAsync(useCallback(() => assetStore.ensureAvailable(lookId), [assetStore, lookId]));
  return (
    <View>
      <GradedImage
        {...props}
        editStack={{ ...editStack, lookId: isAvailable ? lookId : null }}
        style={[style, !isAvailable && styles.unavailable]}
      />
      <AssetBadge assetId={lookId} />
    </View>
  );
}

const styles = StyleSheet.create({ unavailable: { opacity: 0.35 } });
