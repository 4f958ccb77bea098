import { useState, type ReactNode } from 'react';

import { QUERY_INTERVAL_S } from '../../core/mapTest/RecordingInput';
import type { MapTarget } from '../../core/profiles/Profile';
import { formatCount } from '../../core/text/format';
import { useToolkit } from '../../ui/AppRuntime';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ImageUploadDialog } from '../../ui/ImageUploadDialog';
import { MapPicker } from '../../ui/MapPicker';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

interface Props {
  requestCount: number;
  target: MapTarget | null;
  onTargetChange: (target: MapTarget) => void;
  isOffline: boolean;
  /** The failure of the previous test. */
  error: Error | null;
  onStart: (mapRefId: string) => void;
}

/** Shows what a test will send, and asks for its map. */
export function MapTestForm(props: Props): ReactNode {
  const { requestCount, target, onTargetChange, isOffline, error, onStart } = props;
  const { settings } = useToolkit();
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const requests = formatCount(requestCount, 'request');

  function submitForm(): void {
    if (!settings.values.hasAcceptedImageUpload) setIsAskingConsent(true);
    else if (target) onStart(target.map.id);
  }

  return (
    <Screen
      title="Test against a map"
      footer={
        <>
          <ErrorBanner error={error} />
          {isOffline && <Banner tone="warning" title="No connection – localization unavailable" />}
          <Button
            label={`Send ${requests}`}
            isDisabled={!target || isOffline}
            onPress={submitForm}
          />
        </>
      }
    >
      <Section>
        <Text role="heading" variant="title">
          This test sends {requests}
        </Text>
        <Text color="secondary">
          That is one image for every {QUERY_INTERVAL_S} s of the recording. Your provider may
          charge for each. Choose the map to test.
        </Text>
      </Section>
      <MapPicker selectedMapRefId={target?.map.id ?? null} onSelect={onTargetChange} />
      {target && isAskingConsent && (
        <ImageUploadDialog
          profile={target.profile}
          onAccept={submitForm}
          onCancel={() => setIsAskingConsent(false)}
        />
      )}
    </Screen>
  );
}
