import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorBanner } from '../Banner';
import { Spinner } from '../Spinner';
import { SPACING } from '../theme';

interface Props<Data> {
  query: { data: Data | undefined; error?: Error | null; refetch?: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading state, its error with a retry button, or its data. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.error) return <ErrorBanner error={query.error} onRetry={query.refetch} />;
  if (query.data !== undefined) return children(query.data);
  return <Spinner label="Loading" style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl },
});
