import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Bug from 'lucide-react-native/icons/bug';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createDiagnosticDump } from '../../core/diagnostics/createDiagnosticDump';
import type { Item } from '../../core/library/Item';
import { useToolkit } from '../../ui/AppRuntime';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/data/useAction';
import { EmptyState } from '../../ui/EmptyState';
import { useColors } from '../../ui/theme';
import { DumpContents } from '../diagnostics/DumpContents';

const DUMP_FORM = { reason: 'A screen stopped with an error.', ticketReference: '' };

/** Replaces the whole navigator when a screen throws, so it cannot open the Diagnostics sheet. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const toolkit = useToolkit();
  const colors = useColors();
  const dump = useRef<Item | null>(null);
  const exportAction = useAction(async () => {
    dump.current ??= await createDiagnosticDump(toolkit, DUMP_FORM);
    await toolkit.library.exportItem(dump.current.id);
  });

  useEffect(() => toolkit.logger.logError('render_failed', error), [toolkit, error]);

  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon={Bug}
          title="Something went wrong"
          message="Your saved items are safe. A diagnostic dump helps support find the cause."
        >
          <Button label="Try again" onPress={retry} />
          <Button
            variant="secondary"
            label="Export a diagnostic dump"
            icon={Share}
            isBusy={exportAction.isPending}
            onPress={exportAction.run}
          />
          <ErrorBanner error={exportAction.error} />
          <DumpContents hasSession={false} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}
