import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { getUserMessage } from '../../core/errors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useColors } from '../../ui/theme';

interface Props {
  error: Error | null;
  onRetry: () => void;
}

/** Replaces the splash screen if the launch is slow or has failed. */
export function LaunchScreen({ error, onRetry }: Props): ReactNode {
  const colors = useColors();
  return (
    <SafeAreaProvider>
      <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          {error ? (
            <EmptyState
              icon={DatabaseZap}
              title="Couldn’t open your data"
              message={`Nothing was deleted. If the phone is full, free some space. ${getUserMessage(error)}`}
            >
              <Button label="Try again" onPress={onRetry} />
            </EmptyState>
          ) : (
            <EmptyState
              icon={ArchiveRestore}
              title="Opening your data…"
              message="Recovering a long, interrupted recording can take a minute."
            >
              <ActivityIndicator color={colors.primary} />
            </EmptyState>
          )}
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}
