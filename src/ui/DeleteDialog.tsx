import type { ReactNode } from 'react';

import { useAction } from './data/useAction';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  message?: string;
  performDeletion: () => Promise<void>;
  onDeleted: () => void;
  onCancel: () => void;
}

/** Calls `performDeletion` after a confirmation, and shows its error if it rejects. */
export function DeleteDialog({ performDeletion, onDeleted, ...dialogProps }: Props): ReactNode {
  const deleteAction = useAction(performDeletion, onDeleted);
  return (
    <Dialog
      {...dialogProps}
      isDestructive
      confirmLabel="Delete"
      onConfirm={deleteAction.run}
      action={deleteAction}
    />
  );
}
