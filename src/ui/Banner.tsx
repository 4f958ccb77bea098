import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getUserMessage } from '../core/errors';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

const ICON_BY_TONE = {
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: OctagonAlert,
};

export interface BannerProps {
  tone: keyof typeof ICON_BY_TONE;
  /** A screen reader announces it when it appears or changes. */
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, title, message, action }: BannerProps): ReactNode {
  const colors = useColors();
  const Icon = ICON_BY_TONE[tone];
  const borderColor = colors[tone];
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: colors.surface, borderColor }]}>
      <View accessible role="alert" style={styles.content}>
        <Icon size={20} color={colors[tone]} />
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="secondary">
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [
            styles.action,
            { borderColor },
            pressed && { backgroundColor: colors.pressed },
          ]}
        >
          <Text variant="control" color={tone}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Shows nothing while `error` is null. */
export function ErrorBanner(props: { error: Error | null; onRetry?: () => void }): ReactNode {
  const { error, onRetry } = props;
  const action = onRetry && { label: 'Retry', onPress: onRetry };
  return error && <Banner tone="danger" title={getUserMessage(error)} action={action} />;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderWidth: 1 },
  content: { flex: 1, padding: SPACING.md, flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '35%',
    paddingHorizontal: SPACING.md,
    justifyContent: 'center',
    borderLeftWidth: 1,
  },
});
