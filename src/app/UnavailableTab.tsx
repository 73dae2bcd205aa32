import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import type { IconGlyph } from '../ui/Icon';
import { Screen } from '../ui/Screen';

/** The content of a tab whose feature is not part of this version. */
export function UnavailableTab({ title, icon }: { title: string; icon: IconGlyph }) {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar>
      <EmptyState icon={icon} title={title} message={t('tabs.unavailable')} />
    </Screen>
  );
}
