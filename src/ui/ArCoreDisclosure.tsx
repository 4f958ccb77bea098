import { Link } from 'expo-router';
import type { ReactNode } from 'react';

import { useToolkit } from './AppRuntime';
import { Text } from './Text';
import { useColors } from './theme';

const ARCORE_URL = 'https://play.google.com/store/apps/details?id=com.google.ar.core';
const PRIVACY_POLICY_URL = 'https://policies.google.com/privacy';

/** The notice that Google requires: https://developers.google.com/ar/develop/privacy-requirements */
export function ArCoreDisclosure(): ReactNode {
  const { deviceInfo } = useToolkit();
  const linkStyle = { color: useColors().primary, textDecorationLine: 'underline' } as const;
  if (deviceInfo.tracker !== 'arcore') return null;
  return (
    <Text variant="caption" color="secondary">
      This application runs on{' '}
      <Link href={ARCORE_URL} style={linkStyle}>
        Google Play Services for AR
      </Link>{' '}
      (ARCore), which is provided by Google and governed by the{' '}
      <Link href={PRIVACY_POLICY_URL} style={linkStyle}>
        Google Privacy Policy
      </Link>
      .
    </Text>
  );
}
