import { router } from 'expo-router';
import type { ReactNode } from 'react';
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
import type { ItemSelection } from './useItemSelection';

export function ItemRow({ item, selection }: { item: Item; selection: ItemSelection }): ReactNode {
  const durationText = item.type === 'diagnostic_dump' ? 'Dump' : formatDuration(item.durationS);
  const checkbox = { role: 'checkbox', isChecked: selection.items.includes(item) } as const;
  const toggleItem = (): void => selection.toggleItem(item);
  return (
    <RuledRow>
      <ListRow
        title={item.name}
        subtitle={formatDateTime(item.createdAt)}
        leading={<Thumbnail item={item} />}
        selection={selection.isActive ? checkbox : undefined}
        onPress={selection.isActive ? toggleItem : () => router.navigate(`/library/${item.id}`)}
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
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
