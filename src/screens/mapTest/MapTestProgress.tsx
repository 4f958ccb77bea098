import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import type { MapTestSnapshot } from '../../core/mapTest/MapTest';
import { formatCount } from '../../core/text/format';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { FigureGrid } from '../../ui/FigureGrid';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

interface Props {
  mapName: string;
  progress: MapTestSnapshot;
  requestCount: number;
  isRunning: boolean;
  onStop: () => void;
}

/** A running test. The Stop button and back navigation both ask before they end it. */
export function MapTestProgress(props: Props): ReactNode {
  const { mapName, progress, requestCount, isRunning, onStop } = props;
  const { resultCounts, isOffline, backoffMessage } = progress;
  const sentCount = resultCounts.localized + resultCounts.not_found + resultCounts.error;
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  usePreventRemove(isRunning, () => setIsConfirmingStop(true));
  return (
    <Screen
      title="Test against a map"
      footer={
        <Button variant="secondary" label="Stop test" onPress={() => setIsConfirmingStop(true)} />
      }
    >
      <Text role="heading" variant="title">
        {sentCount} of {formatCount(requestCount, 'request')}
      </Text>
      <ProgressBar label="Test progress" fraction={sentCount / requestCount} />
      <FigureGrid
        columnCount={3}
        figures={[
          { label: 'Localized', value: String(resultCounts.localized) },
          { label: 'Not found', value: String(resultCounts.not_found) },
          { label: 'Errors', value: String(resultCounts.error) },
        ]}
      />
      <Text color="secondary">
        Testing against “{mapName}”. Keep the app open until the report appears.
      </Text>
      {isOffline && (
        <Banner
          tone="warning"
          title="No connection"
          message="The test continues when the phone is back online."
        />
      )}
      {!isOffline && backoffMessage !== null && (
        <Banner tone="warning" title="Waiting after an error" message={backoffMessage} />
      )}
      {isRunning && isConfirmingStop && (
        <Dialog
          title="Stop this test?"
          message="It can’t be resumed. The report will cover only the requests so far."
          cancelLabel="Keep testing"
          confirmLabel="Stop"
          onCancel={() => setIsConfirmingStop(false)}
          onConfirm={onStop}
        />
      )}
    </Screen>
  );
}
