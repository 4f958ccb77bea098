import type { ReactNode } from 'react';

import { deleteReport } from '../../core/sessions/export/shareReport';
import type { VerifySession } from '../../core/sessions/VerifySession';
import { formatDateTime } from '../../core/text/format';
import { useToolkit } from '../../ui/AppRuntime';
import { useAction } from '../../ui/data/useAction';
import { Dialog } from '../../ui/Dialog';

interface Props {
  session: VerifySession;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteReportDialog({ session, onDeleted, onCancel }: Props): ReactNode {
  const toolkit = useToolkit();
  const deletion = useAction(() => deleteReport(toolkit, session.id), onDeleted);
  return (
    <Dialog
      isDestructive
      title="Delete this report?"
      message={`“${session.mapName}”, ${formatDateTime(session.startedAt)}. This can’t be undone. Recordings stay in the Library.`}
      confirmLabel="Delete"
      action={deletion}
      onConfirm={deletion.run}
      onCancel={onCancel}
    />
  );
}
