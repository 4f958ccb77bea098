import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToolkit } from '../../ui/AppRuntime';
import { QueryView } from '../../ui/data/QueryView';
import { usePagedList } from '../../ui/data/usePagedList';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { SPACING } from '../../ui/theme';
import { ItemList } from './ItemList';
import { LIBRARY_TABS, listItemTypes, type LibraryTab } from './libraryTabs';
import { SearchField } from './SearchField';
import { SelectionActions } from './SelectionActions';
import { useItemSelection } from './useItemSelection';

export function ItemBrowser({ initialTab }: { initialTab: LibraryTab }): ReactNode {
  const { library } = useToolkit();
  const [tab, setTab] = useState(initialTab);
  const [searchText, setSearchText] = useState('');
  const list = usePagedList(['items', tab, searchText], (page) =>
    library.listItems({ types: listItemTypes(tab), searchText, ...page }),
  );
  const listedItems = list.data ?? [];
  const selection = useItemSelection(listedItems);

  const headerButton = selection.isActive ? (
    <IconButton label="Cancel selection" icon={X} color="onHeader" onPress={selection.end} />
  ) : (
    <IconButton
      label="Select items"
      icon={ListChecks}
      color="onHeader"
      isDisabled={listedItems.length === 0}
      onPress={selection.start}
    />
  );

  return (
    <Screen
      title="Library"
      isScrollable={false}
      headerRight={headerButton}
      footer={
        selection.isActive && (
          <SelectionActions
            selection={selection}
            listedItems={listedItems}
            hasNextPage={list.hasNextPage}
          />
        )
      }
    >
      <View style={styles.filters}>
        <Tabs options={LIBRARY_TABS} value={tab} onChange={setTab} />
        <SearchField text={searchText} onChangeText={setSearchText} />
      </View>
      <QueryView query={list}>
        {(items) => (
          <ItemList
            items={items}
            searchText={searchText.trim()}
            selection={selection}
            onEndReached={list.loadNextPage}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { padding: SPACING.lg, paddingBottom: SPACING.md, gap: SPACING.sm },
});
