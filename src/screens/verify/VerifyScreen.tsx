import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUserMessage } from '../../core/errors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Spinner } from '../../ui/Spinner';
import { CAMERA_COLORS, ColorsContext } from '../../ui/theme';
import { useVerifier } from './useVerifier';
import { VerifyCamera } from './VerifyCamera';

export function VerifyScreen(): ReactNode {
  const { mapRefId } = useLocalSearchParams<{ mapRefId: string }>();
  const { verifier, error } = useVerifier(mapRefId);
  if (verifier) return <VerifyCamera verifier={verifier} />;
  return (
    <ColorsContext value={CAMERA_COLORS}>
      <View style={styles.screen}>
        {error ? (
          <EmptyState
            icon={MapPinOff}
            title="Verify couldn’t start"
            message={getUserMessage(error)}
          >
            <Button label="Choose a map" onPress={() => router.dismissTo('/verify')} />
          </EmptyState>
        ) : (
          <Spinner label="Loading" color="text" />
        )}
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: CAMERA_COLORS.background },
});
