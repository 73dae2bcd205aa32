import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useServices } from '../../context/services';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { layout } from '../../ui/theme';

/** The publisher's terms and privacy policy, which both stores require beside a subscription offer. */
export function LegalLinks() {
  const { t } = useTranslation();
  const { urls } = useServices();
  const { showError } = useDialogs();
  const names = (['terms', 'privacy'] as const).filter((name) => urls[name] !== '');
  if (names.length === 0) return null;
  return (
    <View style={[layout.row, layout.centered]}>
      {names.map((name) => (
        <Button
          key={name}
          isCompact
          variant="plain"
          role="link"
          label={t(`paywall.${name}`)}
          onPress={() => void Linking.openURL(urls[name]).catch(showError)}
        />
      ))}
    </View>
  );
}
