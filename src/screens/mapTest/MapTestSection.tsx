import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactNode } from 'react';

import type { Item } from '../../core/library/Item';
import { listSessionsOfItem } from '../../core/sessions/sessionStorage';
import type { VerifySession } from '../../core/sessions/VerifySession';
import { useToolkit } from '../../ui/AppRuntime';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/data/QueryView';
import { useStoredData } from '../../ui/data/useStoredData';
import { RowSection, Section } from '../../ui/Section';
import { SessionRow } from '../sessions/SessionRow';
import { CompareDialog } from './CompareDialog';

/** The section of Detail that starts a map test of `item`, and lists and compares its reports. */
export function MapTestSection({ item }: { item: Item }): ReactNode {
  const toolkit = useToolkit();
  const query = useStoredData(['itemSessions', item.id], () =>
    listSessionsOfItem(toolkit, item.id),
  );
  return (
    <Section
      title="Map tests"
      note="Check a rebuilt map or another provider with this recording, without going back to the site."
    >
      <QueryView query={query}>
        {(sessions) => sessions.length > 0 && <ReportList sessions={sessions} />}
      </QueryView>
      <Button
        variant="secondary"
        label="Test against a map"
        icon={ScanSearch}
        onPress={() => router.navigate(`/map-test/${item.id}`)}
      />
    </Section>
  );
}

/** `sessions` are newest first. */
function ReportList({ sessions }: { sessions: VerifySession[] }): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);

  function openComparison([newer, older]: VerifySession[]): void {
    setIsChoosing(false);
    const params = { sessionIdA: older.id, sessionIdB: newer.id };
    router.navigate({ pathname: '/sessions/compare', params });
  }

  return (
    <>
      <RowSection>
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            onPress={() => router.navigate(`/sessions/${session.id}`)}
          />
        ))}
      </RowSection>
      {sessions.length >= 2 && (
        <Button
          variant="secondary"
          label="Compare two reports"
          icon={Columns2}
          onPress={() => (sessions.length === 2 ? openComparison(sessions) : setIsChoosing(true))}
        />
      )}
      {isChoosing && (
        <CompareDialog
          sessions={sessions}
          onConfirm={openComparison}
          onCancel={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
