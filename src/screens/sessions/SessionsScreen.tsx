import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listSessions } from '../../core/sessions/sessionStorage';
import type { VerifySession } from '../../core/sessions/VerifySession';
import { useToolkit } from '../../ui/AppRuntime';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/data/QueryView';
import { usePagedList } from '../../ui/data/usePagedList';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { RuledRow } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';
import { DeleteReportDialog } from './DeleteReportDialog';
import { SessionRow } from './SessionRow';

export function SessionsScreen(): ReactNode {
  const toolkit = useToolkit();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const [sessionToDelete, setSessionToDelete] = useState<VerifySession | null>(null);
  const list = usePagedList(['sessions'], (page) => listSessions(toolkit, page));
  return (
    <Screen title="Past sessions" isScrollable={false}>
      <QueryView query={list}>
        {(sessions) => (
          <FlatList
            testID="session-list"
            data={sessions}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <DeletableRow session={item} onDelete={() => setSessionToDelete(item)} />
            )}
            onEndReached={list.loadNextPage}
            ListEmptyComponent={NoSessions}
            contentContainerStyle={[styles.content, { paddingBottom }]}
          />
        )}
      </QueryView>
      {sessionToDelete && (
        <DeleteReportDialog
          session={sessionToDelete}
          onDeleted={() => setSessionToDelete(null)}
          onCancel={() => setSessionToDelete(null)}
        />
      )}
    </Screen>
  );
}

function DeletableRow(props: { session: VerifySession; onDelete: () => void }): ReactNode {
  const { session, onDelete } = props;
  const colors = useColors();
  return (
    <RuledRow>
      <View style={styles.row}>
        <View style={styles.link}>
          <SessionRow session={session} onPress={() => router.navigate(`/sessions/${session.id}`)}>
            {session.sourceItemName !== null && (
              <Text variant="caption" color="secondary" numberOfLines={1} ellipsizeMode="middle">
                Test of “{session.sourceItemName}”
              </Text>
            )}
          </SessionRow>
        </View>
        <View style={[styles.deleteCell, { borderColor: colors.rule }]}>
          <IconButton
            label={`Delete report of ${session.mapName}`}
            icon={Trash2}
            color="secondary"
            onPress={onDelete}
          />
        </View>
      </View>
    </RuledRow>
  );
}

function NoSessions(): ReactNode {
  return (
    <EmptyState
      icon={ClipboardList}
      title="No sessions yet"
      message="Verify a map on site, or test a recording from the Library against a map. Each report is kept here."
    >
      <Button label="Verify a map" onPress={() => router.dismissTo('/verify')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  row: { flexDirection: 'row' },
  link: { flex: 1 },
  deleteCell: { justifyContent: 'center', borderLeftWidth: 1 },
});
