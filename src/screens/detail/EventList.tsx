import type { ReactNode } from 'react';
import { FlatList, Pressable, StyleSheet } from 'react-native';

import type { RecordingEvent } from '../../core/recording/events';
import { formatCount, formatDuration } from '../../core/text/format';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';

const THERMAL_TEXTS: Partial<Record<string, string>> = {
  nominal: 'Phone cool',
  fair: 'Phone warm',
  serious: 'Phone too hot',
  critical: 'Phone critically hot',
};

interface Props {
  events: RecordingEvent[];
  onSelect: (event: RecordingEvent) => void;
}

/** Horizontal, so that the player above it stays in view whichever event is selected. */
export function EventList({ events, onSelect }: Props): ReactNode {
  const colors = useColors();
  return (
    <Section title={formatCount(events.length, 'event')}>
      <FlatList
        horizontal
        data={events}
        contentContainerStyle={styles.list}
        renderItem={({ item: event }) => (
          <Pressable
            role="button"
            onPress={() => onSelect(event)}
            style={({ pressed }) => [
              styles.event,
              {
                backgroundColor: pressed ? colors.pressed : colors.surface,
                borderColor: colors.outline,
              },
            ]}
          >
            <Text variant="code" color="primary">
              {formatDuration(event.timestampUs / 1e6)}
            </Text>
            <Text variant="control">{describeEvent(event)}</Text>
          </Pressable>
        )}
      />
    </Section>
  );
}

function describeEvent(event: RecordingEvent): string {
  switch (event.type) {
    case 'localization':
      if (event.result === 'error') return `Request failed (${event.errorCode})`;
      return event.result === 'localized' ? 'Localized' : 'Not found';
    case 'drift':
      return `Drift of ${event.translationM.toFixed(2)} m, ${event.rotationDeg.toFixed(1)}°`;
    case 'marker':
      return 'Marker';
    case 'pause':
      return 'Paused';
    case 'resume':
      return 'Resumed';
    case 'thermal':
      return THERMAL_TEXTS[event.state] ?? `Phone temperature: ${event.state}`;
  }
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  event: { padding: SPACING.sm, borderWidth: 1 },
});
