import type { ReactNode } from 'react';

import type { Item } from '../../core/library/Item';
import { useToolkit } from '../AppRuntime';
import { useAction } from '../data/useAction';
import { Dialog } from '../Dialog';

interface Props {
  items: Item[];
  onClose: (result: 'deleted' | 'canceled') => void;
}

export function DeleteItemsDialog({ items, onClose }: Props): ReactNode {
  const { library } = useToolkit();
  const action = useAction(
    () => library.deleteItems(items.map((item) => item.id)),
    () => onClose('deleted'),
  );
  const subject = items.length === 1 ? `“${items[0].name}”` : `${items.length} items`;
  return (
    <Dialog
      isDestructive
      title={`Delete ${subject}?`}
      message={`${describeUnexportedItems(items)}This can’t be undone.`}
      confirmLabel="Delete"
      onConfirm={action.run}
      onCancel={() => onClose('canceled')}
      action={action}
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
