import type { ReactNode } from 'react';

import type { Item } from '../../core/library/Item';
import { useToolkit } from '../AppRuntime';
import { DeleteDialog } from '../DeleteDialog';

interface Props {
  items: Item[];
  onClose: (result: 'deleted' | 'canceled') => void;
}

export function DeleteItemsDialog({ items, onClose }: Props): ReactNode {
  const { library } = useToolkit();
  const subject = items.length === 1 ? `“${items[0].name}”` : `${items.length} items`;
  return (
    <DeleteDialog
      title={`Delete ${subject}?`}
      message={`${describeUnexportedItems(items)}This can’t be undone.`}
      performDeletion={() => library.deleteItems(items.map((item) => item.id))}
      onDeleted={() => onClose('deleted')}
      onCancel={() => onClose('canceled')}
    />
  );
}

function describeUnexportedItems(items: Item[]): string {
  const count = items.filter((item) => item.state !== 'exported').length;
  if (count === 0) return '';
  if (items.length === 1) return 'It hasn’t been exported. ';
  if (count === items.length) return 'None of them has been exported. ';
  return `${count} of them ${count === 1 ? 'hasn’t' : 'haven’t'} been exported. `;
}
