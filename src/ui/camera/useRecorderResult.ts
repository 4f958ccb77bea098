import { useEffect, useEffectEvent, useState } from 'react';

import type { Item } from '../../core/library/Item';
import type { Recorder } from '../../core/recording/Recorder';

/**
 * Calls `onSaved` after every save, also one that the user did not request. Returns the error of
 * the latest save, if it failed.
 */
export function useRecorderResult(recorder: Recorder, onSaved: (item: Item) => void): Error | null {
  const [error, setError] = useState<Error | null>(null);
  const handleSaved = useEffectEvent((item: Item) => {
    setError(null);
    onSaved(item);
  });
  useEffect(() => recorder.events.on('saved', (item) => handleSaved(item)), [recorder]);
  useEffect(() => recorder.events.on('failed', setError), [recorder]);
  return error;
}
