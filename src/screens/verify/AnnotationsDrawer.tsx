import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Annotation } from '../../core/annotations/Annotation';
import type { MapAnnotations } from '../../core/verify/MapAnnotations';
import type { VerifySnapshot } from '../../core/verify/VerifySnapshot';
import { Button } from '../../ui/Button';
import { DeleteDialog } from '../../ui/DeleteDialog';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Panel } from './Panel';

interface Props {
  mapAnnotations: MapAnnotations;
  snapshot: VerifySnapshot;
  onAdd: () => void;
}

/** Adds annotations, and deletes those that were added on this phone. */
export function AnnotationsDrawer({ mapAnnotations, snapshot, onAdd }: Props): ReactNode {
  const { annotations } = snapshot;
  const isLocalized = snapshot.localizationState === 'localized';
  const [annotationToDelete, setAnnotationToDelete] = useState<Annotation | null>(null);
  const deviceAnnotations = useMemo(
    () => annotations.filter(({ source }) => source === 'device').reverse(),
    [annotations],
  );
  return (
    <Panel>
      <FlatList
        style={styles.list}
        data={deviceAnnotations}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <Text numberOfLines={1} style={styles.label}>
              {item.label}
            </Text>
            <IconButton
              label={`Delete ${item.label}`}
              icon={Trash2}
              color="secondary"
              onPress={() => setAnnotationToDelete(item)}
            />
          </View>
        )}
        ListEmptyComponent={
          <Text variant="caption" color="secondary" style={styles.hint}>
            Aim the crosshair at a spot from 1 m away.
          </Text>
        }
      />
      <Button
        icon={Plus}
        label={isLocalized ? 'Add annotation' : 'Localize to add an annotation'}
        isDisabled={!isLocalized}
        onPress={onAdd}
      />
      {annotationToDelete && (
        <DeleteDialog
          title={`Delete “${annotationToDelete.label}”?`}
          performDeletion={() => mapAnnotations.delete(annotationToDelete.id)}
          onDeleted={() => setAnnotationToDelete(null)}
          onCancel={() => setAnnotationToDelete(null)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Low enough to leave the crosshair visible on a small phone.
  list: { maxHeight: 72, flexGrow: 0 },
  row: { paddingLeft: SPACING.md, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  hint: { padding: SPACING.md },
});
