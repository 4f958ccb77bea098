import { modelName, osVersion } from 'expo-device';
import { Platform } from 'react-native';

import type { Services } from '../core/Services';

export function getDeviceInfo(): Services['deviceInfo'] {
  // expo-device's `osName` is a build fingerprint on some Android phones.
  const [osName, tracker] = Platform.OS === 'ios' ? ['iOS', 'arkit'] : ['Android', 'arcore'];
  return { model: modelName ?? 'Unknown', os: `${osName} ${osVersion ?? 'unknown'}`, tracker };
}
