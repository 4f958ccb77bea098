import { useState, type ReactNode } from 'react';

import {
  CONFIRMATION_WORD,
  deleteAllData,
  isDeletionConfirmed,
} from '../../core/settings/deleteAllData';
import { useToolkit } from '../../ui/AppRuntime';
import { useAction } from '../../ui/data/useAction';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';

interface Props {
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteDataDialog({ onCancel, onDeleted }: Props): ReactNode {
  const toolkit = useToolkit();
  const [typedText, setTypedText] = useState('');
  const deleteAction = useAction(() => deleteAllData(toolkit), onDeleted);
  return (
    <Dialog
      isDestructive
      title="Delete all your data?"
      message="This deletes all recordings, captures, dumps, sessions, annotations, profiles, credentials, settings and logs, including uploaded logs. It can’t be undone. Copies that you exported stay where they are."
      confirmLabel="Delete all"
      isConfirmDisabled={!isDeletionConfirmed(typedText)}
      action={deleteAction}
      onConfirm={deleteAction.run}
      onCancel={() => {
        // A deletion that has started cannot be stopped, so the dialog must not suggest that it was.
        if (!deleteAction.isPending) onCancel();
      }}
    >
      <TextField
        label={`Type “${CONFIRMATION_WORD}” to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        returnKeyType="done"
      />
    </Dialog>
  );
}
