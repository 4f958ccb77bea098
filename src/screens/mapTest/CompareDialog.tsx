import { useState, type ReactNode } from 'react';

import type { VerifySession } from '../../core/sessions/VerifySession';
import { Dialog } from '../../ui/Dialog';
import { RowSection } from '../../ui/Section';
import { SessionRow } from '../sessions/SessionRow';

interface Props {
  /** Newest first. The first two are selected initially. */
  sessions: VerifySession[];
  /** Receives two sessions, in the order of `sessions`. */
  onConfirm: (selectedSessions: VerifySession[]) => void;
  onCancel: () => void;
}

export function CompareDialog({ sessions, onConfirm, onCancel }: Props): ReactNode {
  const [selectedIds, setSelectedIds] = useState([sessions[1].id, sessions[0].id]);

  /** A third selection replaces the earliest one. */
  function toggleSession(sessionId: string): void {
    setSelectedIds(
      selectedIds.includes(sessionId)
        ? selectedIds.filter((id) => id !== sessionId)
        : [...selectedIds.slice(-1), sessionId],
    );
  }

  return (
    <Dialog
      title="Choose two reports"
      confirmLabel="Compare"
      isConfirmDisabled={selectedIds.length < 2}
      onConfirm={() => onConfirm(sessions.filter((session) => selectedIds.includes(session.id)))}
      onCancel={onCancel}
    >
      <RowSection>
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            selection={{ role: 'checkbox', isChecked: selectedIds.includes(session.id) }}
            onPress={() => toggleSession(session.id)}
          />
        ))}
      </RowSection>
    </Dialog>
  );
}
