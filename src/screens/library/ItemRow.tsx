import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../core/library/Item';
import { formatBytes, formatDateTime, formatDuration } from '../../core/text/format';
import { Badge } from '../../ui/Badge';
import { ITEM_STATE_BADGES } from '../../ui/items/itemTexts';
import { ListRow } from '../../ui/ListRow';
import { RuledRow } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Thumbnail } from './Thumbnail';

/** Each search loads new `Item` objects, so `memo` has to compare their fields. */
interface Props extends Item {
  /** Null outside the selection mode. */
  isChecked: boolean | null;
  onToggle: (itemId: string) => void;
}

export const ItemRow = memo(function ItemRow({ isChecked, onToggle, ...item }: Props): ReactNode {
  const durationText = item.type === 'diagnostic_dump' ? 'Dump' : formatDuration(item.durationS);
  const isSelecting = isChecked !== null;
  const toggleItem = (): void => onToggle(item.id);
  return (
    <RuledRow>
      <ListRow
        title={item.name}
        subtitle={formatDateTime(item.createdAt)}
        leading={<Thumbnail item={item} />}
        selection={isSelecting ? { role: 'checkbox', isChecked } : undefined}
        onPress={isSelecting ? toggleItem : () => router.navigate(`/library/${item.id}`)}
        onLongPress={toggleItem}
      >
        <View style={styles.figures}>
          <Text variant="code" color="secondary">
            {durationText} · {formatBytes(item.sizeBytes)}
          </Text>
          <Badge {...ITEM_STATE_BADGES[item.state]} />
        </View>
      </ListRow>
    </RuledRow>
  );
});

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
