import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '../../ui/data/QueryView';
import { IconButton } from '../../ui/IconButton';
import { DeleteItemsDialog } from '../../ui/items/DeleteItemsDialog';
import { useRouteItem } from '../../ui/items/itemQueries';
import { ITEM_TYPE_LABELS } from '../../ui/items/itemTexts';
import { NavigateBack } from '../../ui/NavigateBack';
import { Screen } from '../../ui/Screen';
import { ExportButton } from './ExportButton';
import { ItemContent } from './ItemContent';
import { RenameDialog } from './RenameDialog';

export function DetailScreen(): ReactNode {
  const itemQuery = useRouteItem();
  const item = itemQuery.data;
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const headerButtons = (
    <View style={styles.headerButtons}>
      <IconButton
        label="Rename"
        icon={Pencil}
        color="onHeader"
        onPress={() => setOpenDialog('rename')}
      />
      <IconButton
        label="Delete item"
        icon={Trash2}
        color="onHeader"
        onPress={() => setOpenDialog('delete')}
      />
    </View>
  );
  return (
    <Screen
      title={item ? ITEM_TYPE_LABELS[item.type] : ''}
      headerRight={headerButtons}
      footer={item && <ExportButton item={item} />}
    >
      <QueryView query={itemQuery}>
        {() => (item ? <ItemContent item={item} /> : <NavigateBack />)}
      </QueryView>
      {item && openDialog === 'rename' && <RenameDialog item={item} onClose={closeDialog} />}
      {item && openDialog === 'delete' && (
        <DeleteItemsDialog items={[item]} onClose={closeDialog} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ headerButtons: { flexDirection: 'row' } });
