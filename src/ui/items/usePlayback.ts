import { useEffect, useState } from 'react';

import { Playback } from '../../core/playback/Playback';
import { useToolkit } from '../AppRuntime';

export interface PlaybackResult {
  playback?: Playback;
  error?: Error;
}

/** Keeps the archive open while the component is mounted. The result is empty while it opens. */
export function usePlayback(archivePath: string): PlaybackResult {
  const toolkit = useToolkit();
  const [result, setResult] = useState<PlaybackResult>({});
  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const logError = (error: unknown): void => toolkit.logger.logError('playback_failed', error);
    const opening = Playback.open(toolkit, archivePath, signal).then(
      (playback) => {
        if (!signal.aborted) setResult({ playback });
        return playback;
      },
      (error: Error) => {
        if (signal.aborted) return;
        logError(error);
        setResult({ error });
      },
    );
    return () => {
      abortController.abort();
      setResult({});
      opening.then((playback) => playback?.close()).catch(logError);
    };
  }, [toolkit, archivePath]);
  return result;
}
