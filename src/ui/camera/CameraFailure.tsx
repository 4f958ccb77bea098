import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Toolkit } from '../../core/Toolkit';
import type { ArFailure } from '../../core/tracking/ArSession';
import { useToolkit } from '../AppRuntime';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { useAction } from '../data/useAction';
import { EmptyState } from '../EmptyState';

interface Remedy {
  label: string;
  apply: (toolkit: Toolkit) => Promise<void>;
}

interface Explanation {
  title: string;
  message: string;
  remedy: Remedy | null;
}

const OPEN_SETTINGS: Remedy = {
  label: 'Open settings',
  apply: (toolkit) => toolkit.openAppSettings(),
};
const INSTALL: Remedy = {
  label: 'Install',
  apply: ({ arSession }) => arSession.installArServices(),
};
const RETRY: Remedy = { label: 'Try again', apply: ({ arSession }) => arSession.retry() };

const SESSION_FAILURE: Explanation = {
  title: 'The camera stopped',
  message: 'AR tracking failed. Anything recorded until then is in the Library.',
  remedy: RETRY,
};

const EXPLANATIONS: Record<ArFailure, Explanation> = {
  ERR_CAMERA_PERMISSION: {
    title: 'Camera access is off',
    message:
      'This tool tracks your movement with the camera. Allow camera access in the phone’s settings, then come back.',
    remedy: OPEN_SETTINGS,
  },
  ERR_AR_UNSUPPORTED: {
    title: 'This phone doesn’t support AR',
    message: 'The tools need a phone with ARKit or ARCore. The Library still works.',
    remedy: null,
  },
  ERR_AR_INSTALL_REQUIRED: {
    title: 'Google Play Services for AR is needed',
    message: 'Install or update it from Google Play. This takes a connection, once.',
    remedy: INSTALL,
  },
  ERR_AR_INSTALL_FAILED: {
    title: 'Google Play Services for AR wasn’t installed',
    message: 'Check your connection and accept the installation in Google Play.',
    remedy: INSTALL,
  },
  availability_unknown: {
    title: 'Couldn’t check for AR support',
    message: 'The first check can need a connection. Go online and try again.',
    remedy: RETRY,
  },
  ERR_CAMERA_UNAVAILABLE: {
    title: 'The camera is in use',
    message: 'Close other apps that use the camera, such as a video call.',
    remedy: RETRY,
  },
  ERR_CAMERA_FORMAT: {
    title: 'The camera has no usable format',
    message: 'Choose the other recording resolution in Settings, or try again.',
    remedy: RETRY,
  },
  interrupted: {
    title: 'The camera was interrupted',
    message:
      'A call or another app took the camera. Anything recorded until then is in the Library.',
    remedy: RETRY,
  },
  ERR_SESSION_FAILED: SESSION_FAILURE,
  ERR_SESSION_STOPPED: SESSION_FAILURE,
  ERR_IMAGE_ENCODING: SESSION_FAILURE,
  ERR_MESH_INVALID: SESSION_FAILURE,
};

export function CameraFailure({ failure }: { failure: ArFailure }): ReactNode {
  const toolkit = useToolkit();
  const { title, message, remedy } = EXPLANATIONS[failure];
  const remedyAction = useAction(({ apply }: Remedy) => apply(toolkit));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon={CameraOff} title={title} message={message}>
        <ErrorBanner error={remedyAction.error} />
        {remedy && (
          <Button
            label={remedy.label}
            onPress={() => remedyAction.run(remedy)}
            isBusy={remedyAction.isPending}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
