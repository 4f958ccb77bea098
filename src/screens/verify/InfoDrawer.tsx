import dayjs from 'dayjs';
import { memo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { MapTarget } from '../../core/profiles/Profile';
import type { LocalizationRequest, RequestResult } from '../../core/sessions/VerifySession';
import { formatDuration } from '../../core/text/format';
import type { VerifySnapshot } from '../../core/verify/VerifySnapshot';
import { useToolkit } from '../../ui/AppRuntime';
import { TRACKING_FIGURES } from '../../ui/camera/StatusStrip';
import { useArSessionState } from '../../ui/camera/useArSessionState';
import { Tabs } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ValueRow } from '../../ui/ValueRow';
import { Panel } from './Panel';

const TABS = [
  { value: 'device', label: 'Device' },
  { value: 'session', label: 'Session' },
  { value: 'service', label: 'Service' },
  { value: 'requests', label: 'Requests' },
] as const;

const RESULT_LABELS: Record<RequestResult, string> = {
  localized: 'Localized',
  not_found: 'Not found',
  error: 'Error',
};

export function InfoDrawer(props: { target: MapTarget; snapshot: VerifySnapshot }): ReactNode {
  const { target, snapshot } = props;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('requests');
  const lastRequest = snapshot.requests.at(0);
  return (
    <Panel>
      <ScrollView key={tab} style={styles.content}>
        {tab === 'device' && <DeviceRows />}
        {tab === 'session' && (
          <>
            <ValueRow label="Frame rate" value={`${snapshot.framesPerSecond} fps`} />
            <ValueRow
              label="Tracking state"
              value={TRACKING_FIGURES[snapshot.trackingState].value}
            />
            <ValueRow label="Uptime" value={formatDuration(snapshot.uptimeS)} />
          </>
        )}
        {tab === 'service' && (
          <>
            <ValueRow label="Endpoint" value={target.profile.endpoint} />
            <ValueRow label="Map ID" value={target.map.mapId} />
            <ValueRow
              label="Last result"
              value={lastRequest ? formatResult(lastRequest) : 'None yet'}
            />
          </>
        )}
        {tab === 'requests' && <RequestRows requests={snapshot.requests} />}
      </ScrollView>
      <Tabs options={TABS} value={tab} onChange={setTab} />
    </Panel>
  );
}

function DeviceRows(): ReactNode {
  const { deviceInfo } = useToolkit();
  const camera = useArSessionState();
  return (
    <>
      <ValueRow label="Model" value={deviceInfo.model} />
      <ValueRow label="OS" value={deviceInfo.os} />
      {camera.status === 'running' && (
        <ValueRow
          label="Camera resolution"
          value={`${camera.format.width} × ${camera.format.height}`}
        />
      )}
    </>
  );
}

const RequestRows = memo(function RequestRows({
  requests,
}: {
  requests: LocalizationRequest[];
}): ReactNode {
  if (requests.length === 0) {
    return (
      <Text variant="caption" color="secondary" style={styles.emptyText}>
        No requests yet. They start when the phone is online and tracking is normal.
      </Text>
    );
  }
  return requests.map((request) => (
    <ValueRow
      key={request.id}
      label={dayjs(request.sentAt).format('HH:mm:ss')}
      value={`${formatResult(request)} · ${request.latencyMs} ms`}
    />
  ));
});

function formatResult({ result, errorCode }: LocalizationRequest): string {
  return errorCode === null ? RESULT_LABELS[result] : `${RESULT_LABELS[result]} ${errorCode}`;
}

const styles = StyleSheet.create({
  // Three and a half rows, so that the list visibly continues.
  content: { height: 138, flexGrow: 0 },
  emptyText: { padding: SPACING.md },
});
