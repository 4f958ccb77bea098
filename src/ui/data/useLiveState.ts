import { useEffect, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

const SAMPLE_INTERVAL_MS = 250;

/**
 * Samples a running session four times a second. Sessions change with every camera frame, and
 * rendering at that rate would take time from the recorder. Call it once per screen.
 */
export function useLiveState<State>(session: { getSnapshot(): State }): State {
  const store = useMemo(() => createStore<State>(() => session.getSnapshot()), [session]);
  useEffect(() => {
    const timer = setInterval(
      () => store.setState(session.getSnapshot(), true),
      SAMPLE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [session, store]);
  return useStore(
    store,
    useShallow((state) => state),
  );
}
