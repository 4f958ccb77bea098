import type { ReactNode } from 'react';

import type { Item } from '../../core/library/Item';
import { Dialog } from '../../ui/Dialog';
import { ItemNameField } from '../../ui/items/ItemNameField';
import { useRenameForm } from '../../ui/items/useRenameForm';

export function RenameDialog({ item, onClose }: { item: Item; onClose: () => void }): ReactNode {
  const form = useRenameForm(item, onClose);
  return (
    <Dialog
      title="Rename"
      confirmLabel="Save"
      onConfirm={form.submit}
      onCancel={onClose}
      action={form.action}
    >
      <ItemNameField form={form} />
    </Dialog>
  );
}
