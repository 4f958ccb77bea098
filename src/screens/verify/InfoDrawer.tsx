import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { MapTarget } from '../../core/profiles/Profile';
import { formatDuration } from '../../core/text/format';
import type { VerifySnapshot } from '../../core/verify/VerifySnapshot';
import { useToolkit } from '../../ui/AppRuntime';
import { TRACKING_FIGURES } from '../../ui/camera/StatusStrip';
import { useArSessionState } from '../../ui/camera/useArSessionState';
import { Tabs } from '../../ui/Tabs';
import { ValueRow } from '../../ui/ValueRow';
import { Panel } from './Panel';
import { formatResult, RequestRows } from './RequestRows';

const TABS = [
  { value: 'device', label: 'Device' },
  { value: 'session', label: 'Session' },
  { value: 'service', label: 'Service' },
  { value: 'requests', label: 'Requests' },
] as const;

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
  const arState = useArSessionState();
  return (
    <>
      <ValueRow label="Model" value={deviceInfo.model} />
      <ValueRow label="OS" value={deviceInfo.os} />
      {arState.status === 'running' && (
        <ValueRow
          label="Camera resolution"
          value={`${arState.format.width} × ${arState.format.height}`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Three value rows. A fourth request is cut off, so that the list visibly continues.
  content: { height: 117, flexGrow: 0 },
});
