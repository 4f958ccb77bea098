import { router, useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';

import { MapTest } from '../../core/mapTest/MapTest';
import { countMapTestRequests } from '../../core/mapTest/RecordingInput';
import type { MapTarget, Profile } from '../../core/profiles/Profile';
import { useToolkit } from '../../ui/AppRuntime';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/data/QueryView';
import { useAction } from '../../ui/data/useAction';
import { useImmutableData } from '../../ui/data/useImmutableData';
import { useLiveState } from '../../ui/data/useLiveState';
import { useProfiles } from '../../ui/data/useProfiles';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { MapTestForm } from './MapTestForm';
import { MapTestProgress } from './MapTestProgress';

export function MapTestScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const toolkit = useToolkit();
  const query = useImmutableData(['mapTestRequestCount', itemId], ({ signal }) =>
    countMapTestRequests(toolkit, itemId, signal),
  );
  if (query.data) return <MapTestContent itemId={itemId} requestCount={query.data} />;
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

function MapTestContent({
  itemId,
  requestCount,
}: {
  itemId: string;
  requestCount: number;
}): ReactNode {
  const toolkit = useToolkit();
  const [mapTest] = useState(() => new MapTest(toolkit, itemId));
  const [selectedTarget, setSelectedTarget] = useState<MapTarget | null>(null);
  const { data: profiles = [] } = useProfiles();
  const target = selectedTarget ?? findOnlyTarget(profiles);
  const progress = useLiveState(mapTest);
  const testRun = useAction((mapRefId: string) => mapTest.run(mapRefId));
  const sessionId = testRun.result;
  useEffect(() => () => mapTest.cancel(), [mapTest]);
  // An effect, because `MapTestProgress` blocks navigation until it has rendered as ended.
  useEffect(() => {
    if (sessionId) router.replace(`/sessions/${sessionId}`);
  }, [sessionId]);

  if (target && (testRun.isPending || sessionId)) {
    return (
      <MapTestProgress
        mapName={target.map.displayName}
        progress={progress}
        requestCount={requestCount}
        isRunning={testRun.isPending}
        onStop={() => mapTest.cancel()}
      />
    );
  }
  return (
    <MapTestForm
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
