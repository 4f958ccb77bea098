import { useState, type ReactNode } from 'react';

import type { RecordingEvent } from '../../core/recording/events';
import { formatDuration } from '../../core/text/format';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowSection } from '../../ui/Section';
import { Text } from '../../ui/Text';

const PAGE_SIZE = 10;

interface Props {
  events: RecordingEvent[];
  onSelect: (event: RecordingEvent) => void;
}

export function EventList({ events, onSelect }: Props): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowSection title="Events">
        {events.slice(0, visibleCount).map((event, index) => (
          <ListRow
            key={index}
            title={describeEvent(event)}
            leading={
              <Text variant="code" color="secondary">
                {formatDuration(event.timestampUs / 1e6)}
              </Text>
            }
            onPress={() => onSelect(event)}
          />
        ))}
      </RowSection>
      {events.length > visibleCount && (
        <Button
          variant="secondary"
          label="Show more events"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

function describeEvent(event: RecordingEvent): string {
  switch (event.type) {
    case 'localization':
      if (event.result === 'error') return `Request failed (${event.errorCode})`;
      return event.result === 'localized' ? 'Localized' : 'Not found';
    case 'drift':
      return `Drift of ${event.translationM.toFixed(2)} m and ${event.rotationDeg.toFixed(1)}°`;
    case 'marker':
      return 'Marker';
    case 'pause':
      return 'Paused';
    case 'resume':
      return 'Resumed';
    case 'thermal':
      return `Phone temperature: ${event.state}`;
  }
}
