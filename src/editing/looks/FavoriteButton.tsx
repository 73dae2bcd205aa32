import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { toggleFavoriteLook } from '../../storage/lookLists';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { useLookList } from './useLookList';

export function FavoriteButton({ lookId }: { lookId: string }) {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useDialogs();
  const isFavorite = useLookList('favoriteLookIds').includes(lookId);
  return (
    <IconButton
      icon={Star}
      label={t(isFavorite ? 'looks.removeFavorite' : 'looks.addFavorite')}
      color={isFavorite ? 'accent' : 'textMuted'}
      onPress={() => void toggleFavoriteLook(services, lookId).catch(showError)}
    />
  );
}
