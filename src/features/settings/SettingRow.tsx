import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function SettingRow({ value, ...props }: Omit<ListRowProps, 'children'> & { value?: string }) {
  return (
    <ListRow {...props}>
      <Text color="textMuted" numberOfLines={1} style={styles.value}>
        {value}
      </Text>
      <Icon glyph={ChevronRight} color="textMuted" size={16} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '50%' } });
