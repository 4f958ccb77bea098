import dayjs from 'dayjs';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalizationRequest, RequestResult } from '../../core/sessions/VerifySession';
import { Text } from '../../ui/Text';
import { SPACING, type Tone } from '../../ui/theme';

const RESULTS: Record<RequestResult, { label: string; tone: Tone }> = {
  localized: { label: 'Localized', tone: 'success' },
  not_found: { label: 'Not found', tone: 'warning' },
  error: { label: 'Error', tone: 'danger' },
};

export function formatResult({ result, errorCode }: LocalizationRequest): string {
  const { label } = RESULTS[result];
  return errorCode === null ? label : `${label} ${errorCode}`;
}

export function RequestRows({ requests }: { requests: LocalizationRequest[] }): ReactNode {
  if (requests.length === 0) {
    return (
      <Text variant="caption" color="secondary" style={styles.emptyText}>
        No requests yet. They start when the phone is online and tracking is normal.
      </Text>
    );
  }
  return requests.map((request) => <RequestRow key={request.id} request={request} />);
}

const RequestRow = memo(function RequestRow(props: { request: LocalizationRequest }): ReactNode {
  const { request } = props;
  const time = dayjs(request.sentAt).format('HH:mm:ss');
  const result = formatResult(request);
  const latency = `${request.latencyMs} ms`;
  return (
    <View accessible aria-label={`${time}: ${result} · ${latency}`} style={styles.row}>
      <Text variant="code" color="secondary">
        {time}
      </Text>
      <Text variant="code" color={RESULTS[request.result].tone} style={styles.result}>
        {result}
      </Text>
      <Text variant="code">{latency}</Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: 6, flexDirection: 'row', gap: SPACING.md },
  result: { flex: 1 },
  emptyText: { padding: SPACING.md },
});
