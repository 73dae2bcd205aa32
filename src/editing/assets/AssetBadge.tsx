import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTier } from '../../context/tier';
import { useAssetStatus } from '../../context/useAssetStatus';
import { isAssetLocked } from '../../domain/tier';
import { Badge } from '../../ui/Badge';
import { colors, spacing } from '../../ui/theme';

/** Covers an asset's thumbnail with its lock, and with its cloud icon, download progress or retry icon. */
export function AssetBadge({ assetId }: { assetId: string }) {
  const { t } = useTranslation();
  const isLocked = isAssetLocked(useTier(), assetId);
  const status = useAssetStatus(assetId);
  const percent = status.state === 'downloading' ? Math.round(status.progress * 100) : null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View>{isLocked && <Badge icon={Lock} label={t('assets.locked')} />}</View>
      {status.state === 'remote' && <Badge icon={CloudDownload} label={t('assets.remote')} />}
      {status.state === 'failed' && <Badge icon={RotateCw} label={t('assets.failed')} />}
      {percent !== null && (
        <View
          role="progressbar"
          aria-label={t('assets.downloading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-end', justifyContent: 'space-between', padding: spacing.xs, pointerEvents: 'none' },
  track: { alignSelf: 'stretch', backgroundColor: colors.track },
  bar: { height: 3, backgroundColor: colors.accent },
});
