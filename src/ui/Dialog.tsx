import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Columns } from './Columns';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { SCRIM_COLOR, SPACING, useColors } from './theme';

interface Props {
  title: string;
  message?: string;
  /** Fields between the message and the buttons. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** The state of the action that `onConfirm` runs. */
  action?: { isPending: boolean; error: Error | null };
}

/** A confirmation dialog. It is visible while it is mounted and its screen has the focus. */
export function Dialog(props: Props): ReactNode {
  const { title, message, children, cancelLabel = 'Cancel', onCancel, action } = props;
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  if (!isScreenFocused) return null;
  return (
    <ModalLayer onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
        >
          <View
            aria-modal
            style={[
              styles.dialog,
              { backgroundColor: colors.background, borderColor: colors.outline },
            ]}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text color="secondary">{message}</Text>}
            {children}
            <ErrorBanner error={action?.error ?? null} />
            <Columns>
              <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
              <Button
                variant={props.isDestructive ? 'danger' : 'primary'}
                label={props.confirmLabel}
                onPress={props.onConfirm}
                isDisabled={props.isConfirmDisabled}
                isBusy={action?.isPending}
              />
            </Columns>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM_COLOR },
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  dialog: { margin: SPACING.md, padding: SPACING.lg, gap: SPACING.lg, borderWidth: 1 },
});
