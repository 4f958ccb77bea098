import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Item } from '../../core/library/Item';
import { EmptyState } from '../../ui/EmptyState';
import { SPACING } from '../../ui/theme';
import { ItemRow } from './ItemRow';
import type { ItemSelection } from './useItemSelection';

/** In screen heights. It keeps fewer rows mounted than the thumbnail cache has files. */
const WINDOW_SIZE = 5;

interface Props {
  items: Item[];
  searchText: string;
  selection: ItemSelection;
  onEndReached: () => void;
}

export function ItemList({ items, searchText, selection, onEndReached }: Props): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const emptyState =
    searchText === '' ? (
      <EmptyState icon={FolderOpen} title="No items yet – use a tool to create one" />
    ) : (
      <EmptyState
        icon={SearchX}
        title="No match"
        message={`No name in this tab contains “${searchText}”.`}
      />
    );
  return (
    <FlatList
      testID="item-list"
      data={items}
      renderItem={({ item }) => (
        <ItemRow
          {...item}
          isChecked={selection.isActive ? selection.items.includes(item) : null}
          onToggle={selection.toggleItem}
        />
      )}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: SPACING.lg,
        paddingTop: 1,
        paddingBottom,
      }}
    />
  );
}
