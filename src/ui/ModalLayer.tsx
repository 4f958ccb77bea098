import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the whole window, including the navigation bar and any sheet. */
export function ModalLayer({ onRequestClose, children }: Props): ReactNode {
  // The keyboard of a field below the layer would cover `children`.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // On iOS, `Modal` presents a view controller, which can freeze the app during a navigation:
  // https://github.com/software-mansion/react-native-screens/issues/2125
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onAccessibilityEscape={onRequestClose}
        >
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
