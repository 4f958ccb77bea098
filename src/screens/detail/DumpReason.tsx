import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { readDumpReason } from '../../core/diagnostics/dumpReason';
import type { Item } from '../../core/library/Item';
import { useToolkit } from '../../ui/AppRuntime';
import { QueryView } from '../../ui/data/QueryView';
import { useImmutableData } from '../../ui/data/useImmutableData';
import { RowSection } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ValueRow } from '../../ui/ValueRow';

export function DumpReason({ item }: { item: Item }): ReactNode {
  const toolkit = useToolkit();
  const query = useImmutableData(['dumpReason', item.id], () =>
    readDumpReason(toolkit, item.filePath),
  );
  return (
    <QueryView query={query}>
      {({ reason, ticketReference }) => (
        <RowSection title="Reason">
          <Text selectable style={styles.reason}>
            {reason}
          </Text>
          {ticketReference !== null && <ValueRow label="Support ticket" value={ticketReference} />}
        </RowSection>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ reason: { padding: SPACING.md } });
