import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ErrorBanner } from '../Banner';
import { SPACING, useColors } from '../theme';

interface Props<Data> {
  query: { data: Data | undefined; error?: Error | null; refetch?: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading state, its error with a retry button, or its data. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const colors = useColors();
  if (query.error) return <ErrorBanner error={query.error} onRetry={query.refetch} />;
  if (query.data !== undefined) return children(query.data);
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel="Loading"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl },
});
