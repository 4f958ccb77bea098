import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../core/text/format';
import type { VerifySnapshot } from '../../core/verify/VerifySnapshot';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { CAMERA_COLORS } from '../../ui/theme';

interface Props {
  snapshot: VerifySnapshot;
  onStartRecording: () => void;
  onStopRecording: () => void;
  onTest: () => void;
}

export function MainActions(props: Props): ReactNode {
  const { recordingStatus, recordingDurationS, canStartCheckpoint } = props.snapshot;
  return (
    <Columns>
      {recordingStatus === 'idle' ? (
        <Button
          variant="secondary"
          label="Start diagnostic recording"
          onPress={props.onStartRecording}
        />
      ) : (
        <Button
          variant="danger"
          icon={Square}
          label={`Stop ${formatDuration(recordingDurationS)}`}
          isBusy={recordingStatus !== 'recording'}
          onPress={props.onStopRecording}
        />
      )}
      <View style={styles.background}>
        <Button label="Test here" isDisabled={!canStartCheckpoint} onPress={props.onTest} />
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({
  // A disabled button is translucent.
  background: { backgroundColor: CAMERA_COLORS.surface },
});
