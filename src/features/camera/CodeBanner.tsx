import ChevronRight from 'lucide-react-native/icons/chevron-right';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseWebAddress } from '../../domain/camera/webAddress';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, layout, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const BANNER_TIMEOUT_MS = 4000;

/** Returns the text of the latest QR code until it has been out of view for a while, and the function that reports one. */
export function useScannedCode(): [string | null, (text: string) => void] {
  const [text, setText] = useState<string | null>(null);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timeout.current), []);
  const reportCode = useCallback((scannedText: string) => {
    setText(scannedText);
    clearTimeout(timeout.current);
    timeout.current = setTimeout(() => setText(null), BANNER_TIMEOUT_MS);
  }, []);
  return [text, reportCode];
}

/** Shows the text of a QR code. Only a web address is a link. */
export function CodeBanner({ text, onOpenUrl }: { text: string; onOpenUrl: (url: string) => void }) {
  const url = parseWebAddress(text);
  const banner = (
    <View aria-live="polite" style={[layout.row, styles.banner]}>
      <Icon glyph={QrCode} />
      <Text
        variant="label"
        color={url === null ? 'text' : 'accent'}
        selectable={url === null}
        numberOfLines={4}
        style={layout.fill}
      >
        {text}
      </Text>
      {url !== null && <Icon glyph={ChevronRight} color="accent" />}
    </View>
  );
  if (url === null) return banner;
  return (
    <Touchable role="link" aria-label={text} onPress={() => onOpenUrl(url)}>
      {banner}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.surface },
});
