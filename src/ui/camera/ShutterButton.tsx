import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, SHUTTER_COLOR, useColors } from '../theme';

interface Props {
  isRecording: boolean;
  onPress: () => void;
  /** While the recording starts or is being saved. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

/** Start and Stop, in the shapes that camera apps use. */
export function ShutterButton({ isRecording, onPress, isBusy, isDisabled }: Props): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={isRecording ? 'Stop' : 'Start'}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.ring,
        { backgroundColor: colors.surface, borderColor: colors.text },
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <View style={isRecording ? styles.stopSymbol : styles.startSymbol} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    borderRadius: 38,
    borderWidth: 3,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  startSymbol: { width: 60, height: 60, borderRadius: 30, backgroundColor: SHUTTER_COLOR },
  stopSymbol: { width: 30, height: 30, backgroundColor: SHUTTER_COLOR },
});
