import { useState, type ReactNode } from 'react';

import type { Item } from '../../core/library/Item';
import { formatCount } from '../../core/text/format';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { DeleteItemsDialog } from '../../ui/items/DeleteItemsDialog';
import type { ItemSelection } from './useItemSelection';

interface Props {
  selection: ItemSelection;
  listedItems: Item[];
  hasNextPage: boolean;
}

export function SelectionActions({ selection, listedItems, hasNextPage }: Props): ReactNode {
  // A copy, because a page that loads while the dialog is open can add to `selection.items`.
  const [itemsToDelete, setItemsToDelete] = useState<Item[] | null>(null);
  const selectedCount = selection.items.length;
  return (
    <>
      <Columns>
        <Button
          variant="secondary"
          label={hasNextPage ? `Select first ${listedItems.length}` : 'Select all'}
          onPress={() => selection.addItems(listedItems)}
        />
        <Button
          variant="danger"
          label={selectedCount === 0 ? 'Delete' : `Delete ${formatCount(selectedCount, 'item')}`}
          isDisabled={selectedCount === 0}
          onPress={() => setItemsToDelete(selection.items)}
        />
      </Columns>
      {itemsToDelete && (
        <DeleteItemsDialog
          items={itemsToDelete}
          onClose={(result) => (result === 'deleted' ? selection.end() : setItemsToDelete(null))}
        />
      )}
    </>
  );
}
