import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';

import type { Recorder } from '../../core/recording/Recorder';
import { Dialog } from '../Dialog';

/** Asks before back navigation ends a recording. */
export function RecordingLeaveGuard({ recorder }: { recorder: Recorder }): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  // The recorder is asked at the time of the navigation, because a screen's snapshot is delayed.
  usePreventRemove(true, ({ data }) => {
    if (recorder.getSnapshot().status === 'idle') navigation.dispatch(data.action);
    else setIsOpen(true);
  });
  useEffect(() => recorder.events.on('saved', () => setIsOpen(false)), [recorder]);
  useEffect(() => recorder.events.on('failed', () => setIsOpen(false)), [recorder]);

  if (!isOpen) return null;
  return (
    <Dialog
      title="Stop recording?"
      message="Everything recorded so far is saved."
      cancelLabel="Keep recording"
      confirmLabel="Stop and save"
      onCancel={() => setIsOpen(false)}
      onConfirm={() => {
        setIsOpen(false);
        void recorder.stop();
      }}
    />
  );
}
