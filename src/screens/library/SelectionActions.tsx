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
}

export function SelectionActions({ selection, listedItems }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Columns>
        <Button
          variant="secondary"
          label="Select all"
          onPress={() => selection.setItems(listedItems)}
        />
        <Button
          variant="danger"
          label={`Delete ${formatCount(selection.items.length, 'item')}`}
          isDisabled={selection.items.length === 0}
          onPress={() => setIsConfirming(true)}
        />
      </Columns>
      {isConfirming && (
        <DeleteItemsDialog
          items={selection.items}
          onClose={(result) => (result === 'deleted' ? selection.end() : setIsConfirming(false))}
        />
      )}
    </>
  );
}
