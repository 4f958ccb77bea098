import { router, useFocusEffect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useCallback, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppRuntime, useToolkit } from '../AppRuntime';
import { Badge } from '../Badge';
import type { Figure } from '../FigureGrid';
import { IconButton } from '../IconButton';
import { Spinner } from '../Spinner';
import { CAMERA_COLORS, ColorsContext, MaxFontScaleContext, SPACING } from '../theme';
import { CameraFailure } from './CameraFailure';
import { StatusStrip } from './StatusStrip';
import { useArSessionState } from './useArSessionState';

/** The controls do not scroll, and larger text would push Stop off a small screen. */
const MAX_CAMERA_FONT_SCALE = 1.3;

interface Props {
  statuses: Figure[];
  /** A layer with the size of the camera image, such as labels. */
  overlay?: ReactNode;
  /** Notices and panels below the status strip. */
  children?: ReactNode;
  /** Rendered at the bottom of the screen. */
  controls: ReactNode;
}

/** A tool's full-screen camera. It runs the camera while it is mounted and explains failures. */
export function CameraScreen({ statuses, overlay, children, controls }: Props): ReactNode {
  const { toolkit, ArPreview } = useAppRuntime();
  const state = useArSessionState();
  const isRunning = state.status === 'running';
  const { top, bottom } = useSafeAreaInsets();
  useOpenCamera();
  return (
    <ColorsContext value={CAMERA_COLORS}>
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <ArPreview style={StyleSheet.absoluteFill} />
        <MaxFontScaleContext value={MAX_CAMERA_FONT_SCALE}>
          {isRunning ? overlay : <View style={[StyleSheet.absoluteFill, styles.screen]} />}
          <View style={styles.header}>
            <IconButton hasBackground label="Back" icon={ArrowLeft} onPress={router.back} />
            {isRunning && <StatusStrip statuses={statuses} />}
          </View>
          {state.status === 'failed' && <CameraFailure failure={state.failure} />}
          {state.status === 'stopped' && (
            <Spinner label="Starting the camera" color="text" style={styles.body} />
          )}
          {isRunning && (
            <>
              <View style={styles.body}>
                {toolkit.isSimulated && (
                  <View style={styles.simulatedBadge}>
                    <Badge label="Simulated" color="warning" />
                  </View>
                )}
                {children}
              </View>
              <View style={styles.controls}>{controls}</View>
            </>
          )}
        </MaxFontScaleContext>
      </View>
    </ColorsContext>
  );
}

function useOpenCamera(): void {
  const toolkit = useToolkit();
  // On focus, so that a camera that was interrupted restarts when the Save sheet closes.
  useFocusEffect(
    useCallback(() => void toolkit.arSession.open(toolkit.settings.values.resolution), [toolkit]),
  );
  useEffect(() => {
    const { arSession, logger } = toolkit;
    const logKeepAwakeError = (error: unknown): void => logger.logError('keep_awake_failed', error);
    toolkit.setKeepAwake(true).catch(logKeepAwakeError);
    return () => {
      void arSession.close();
      toolkit.setKeepAwake(false).catch(logKeepAwakeError);
    };
  }, [toolkit]);
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CAMERA_COLORS.background },
  header: { margin: SPACING.md, marginBottom: SPACING.sm, flexDirection: 'row', gap: SPACING.sm },
  body: {
    flex: 1,
    marginHorizontal: SPACING.md,
    gap: SPACING.sm,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  simulatedBadge: { alignSelf: 'flex-start', backgroundColor: CAMERA_COLORS.surface },
  controls: { margin: SPACING.md, gap: SPACING.sm, pointerEvents: 'box-none' },
});
