import { router, useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';

import type { MapTarget, Profile } from '../../core/profiles/Profile';
import { listProfiles } from '../../core/profiles/profileStorage';
import { countTestRequests } from '../../core/sessions/retest/RecordingInput';
import { RecordingTest } from '../../core/sessions/retest/RecordingTest';
import { useToolkit } from '../../ui/AppRuntime';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/data/QueryView';
import { useAction } from '../../ui/data/useAction';
import { useLiveState } from '../../ui/data/useLiveState';
import { useStoredData } from '../../ui/data/useStoredData';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useImmutableData } from '../sessions/useImmutableData';
import { RetestForm } from './RetestForm';
import { RetestProgress } from './RetestProgress';

export function RetestScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const toolkit = useToolkit();
  const query = useImmutableData(['testRequestCount', itemId], ({ signal }) =>
    countTestRequests(toolkit, itemId, signal),
  );
  if (query.data) return <Retest itemId={itemId} requestCount={query.data} />;
  return (
    <Screen title="Test against a map">
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={ImageOff}
            title="No image to send"
            message="This recording has no image that was taken with normal tracking."
          >
            <Button label="Back to the recording" onPress={router.back} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}

function Retest({ itemId, requestCount }: { itemId: string; requestCount: number }): ReactNode {
  const toolkit = useToolkit();
  const [test] = useState(() => new RecordingTest(toolkit, itemId));
  const [selectedTarget, setSelectedTarget] = useState<MapTarget | null>(null);
  const { data: profiles = [] } = useStoredData(['profiles'], () => listProfiles(toolkit));
  const target = selectedTarget ?? findOnlyTarget(profiles);
  const progress = useLiveState(test);
  const testRun = useAction((mapRefId: string) => test.run(mapRefId));
  const sessionId = testRun.result;
  useEffect(() => () => test.cancel(), [test]);
  // An effect, because `RetestProgress` blocks navigation until it has rendered as ended.
  useEffect(() => {
    if (sessionId) router.replace(`/sessions/${sessionId}`);
  }, [sessionId]);

  if (target && (testRun.isPending || sessionId)) {
    return (
      <RetestProgress
        mapName={target.map.displayName}
        progress={progress}
        requestCount={requestCount}
        isRunning={testRun.isPending}
        onStop={() => test.cancel()}
      />
    );
  }
  return (
    <RetestForm
      requestCount={requestCount}
      target={target}
      onTargetChange={setSelectedTarget}
      isOffline={progress.isOffline}
      error={testRun.error}
      onStart={testRun.run}
    />
  );
}

/** Null unless exactly one map can be tested. */
function findOnlyTarget(profiles: Profile[]): MapTarget | null {
  const targets = profiles
    .filter((profile) => profile.lastTestResult === 'ok')
    .flatMap((profile) => profile.maps.map((map) => ({ profile, map })));
  return targets.length === 1 ? targets[0] : null;
}
