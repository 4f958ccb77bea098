import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import type { Recorder } from '../../core/recording/Recorder';
import { formatDuration } from '../../core/text/format';
import type { VerifySnapshot } from '../../core/verify/VerifySnapshot';
import { Button } from '../../ui/Button';

interface Props {
  recorder: Recorder;
  snapshot: VerifySnapshot;
  onStart: () => void;
}

export function RecordingButton({ recorder, snapshot, onStart }: Props): ReactNode {
  const { recordingStatus, recordingDurationS } = snapshot;
  if (recordingStatus === 'idle') {
    return <Button variant="secondary" label="Start diagnostic recording" onPress={onStart} />;
  }
  return (
    <Button
      variant="danger"
      icon={Square}
      label={`Stop ${formatDuration(recordingDurationS)}`}
      isBusy={recordingStatus !== 'recording'}
      onPress={() => void recorder.stop()}
    />
  );
}
