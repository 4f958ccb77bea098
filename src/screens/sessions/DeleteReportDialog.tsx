import type { ReactNode } from 'react';

import { deleteReport } from '../../core/sessions/export/shareReport';
import type { VerifySession } from '../../core/sessions/VerifySession';
import { formatDateTime } from '../../core/text/format';
import { useToolkit } from '../../ui/AppRuntime';
import { DeleteDialog } from '../../ui/DeleteDialog';

interface Props {
  session: VerifySession;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteReportDialog({ session, onDeleted, onCancel }: Props): ReactNode {
  const toolkit = useToolkit();
  return (
    <DeleteDialog
      title="Delete this report?"
      message={`“${session.mapName}”, ${formatDateTime(session.startedAt)}. This can’t be undone. Recordings stay in the Library.`}
      performDeletion={() => deleteReport(toolkit, session.id)}
      onDeleted={onDeleted}
      onCancel={onCancel}
    />
  );
}
