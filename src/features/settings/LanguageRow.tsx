import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { chooseLanguage } from '../../i18n/createI18n';
import { LANGUAGES, type Language } from '../../i18n/defineStrings';
import { getPreference, setPreference } from '../../storage/preferences';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Icon } from '../../ui/Icon';
import { SettingRow } from './SettingRow';

/** Each name is in its own language, so that a user can leave a language that they cannot read. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', de: 'Deutsch', ja: '日本語' };

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { showMenu } = useDialogs();
  const preference = useAsync(useCallback(() => getPreference(services, 'language'), [services]));
  const chosenLanguage = LANGUAGES.find((language) => language === preference.value);
  const getName = (language?: Language) => (language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage'));

  async function selectLanguage(language: Language | undefined) {
    await setPreference(services, 'language', language);
    await i18n.changeLanguage(language ?? chooseLanguage(services.localization.getPreferredLanguages()));
    preference.retry();
  }

  const menuItems = [undefined, ...LANGUAGES].map((language) => ({
    label: getName(language),
    children: language === chosenLanguage && <Icon glyph={Check} color="accent" />,
    onSelect: () => selectLanguage(language),
  }));
  const label = t('settings.language');
  return (
    <SettingRow
      icon={Languages}
      label={label}
      value={getName(chosenLanguage)}
      onPress={() => showMenu(label, menuItems)}
    />
  );
}
