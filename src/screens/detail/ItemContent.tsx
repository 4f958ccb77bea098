import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../core/library/Item';
import { formatBytes, formatDateTime, formatDuration } from '../../core/text/format';
import { Badge } from '../../ui/Badge';
import { ITEM_STATE_BADGES } from '../../ui/items/itemTexts';
import { RowSection } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ValueRow } from '../../ui/ValueRow';
import { DumpReason } from './DumpReason';
import { RecordingSections } from './RecordingSections';

export function ItemContent({ item }: { item: Item }): ReactNode {
  const { location } = item;
  const isRecording = item.type !== 'diagnostic_dump';
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.name}>
          <Text role="heading" variant="title">
            {item.name}
          </Text>
        </View>
        <Badge {...ITEM_STATE_BADGES[item.state]} />
      </View>
      {isRecording ? <RecordingSections item={item} /> : <DumpReason item={item} />}
      <RowSection title="Details">
        <ValueRow label="Created" value={formatDateTime(item.createdAt)} />
        {isRecording && <ValueRow label="Duration" value={formatDuration(item.durationS)} />}
        <ValueRow label="Size" value={formatBytes(item.sizeBytes)} />
        <ValueRow
          label="Location"
          value={location ? `${location.lat.toFixed(5)}, ${location.lng.toFixed(5)}` : 'Not tagged'}
        />
      </RowSection>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
