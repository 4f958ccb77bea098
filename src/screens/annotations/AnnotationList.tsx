import MapPin from 'lucide-react-native/icons/map-pin';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { AnnotationSource, StoredAnnotation } from '../../core/annotations/Annotation';
import {
  deleteAnnotation,
  deleteAnnotationsFromSource,
} from '../../core/annotations/annotationStorage';
import { hasMapPosition } from '../../core/annotations/mapFrame';
import type { MapRef } from '../../core/profiles/Profile';
import { formatCount } from '../../core/text/format';
import { useToolkit } from '../../ui/AppRuntime';
import { Button } from '../../ui/Button';
import { DeleteDialog } from '../../ui/DeleteDialog';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { RowSection, RuledRow } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ValueRow } from '../../ui/ValueRow';

const SOURCE_LABELS: Record<AnnotationSource, string> = {
  device: 'Placed in Verify',
  file: 'Imported',
  url: 'From the URL',
};

interface Props {
  map: MapRef;
  annotations: StoredAnnotation[];
}

/** A deletion that waits for the user's confirmation. */
interface Deletion {
  title: string;
  performDeletion: () => Promise<void>;
}

export function AnnotationList({ map, annotations }: Props): ReactNode {
  const toolkit = useToolkit();
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const closeDialog = (): void => setDeletion(null);
  const importedCount = annotations.filter(({ source }) => source === 'file').length;

  function confirmDeletion({ id, label }: StoredAnnotation): void {
    setDeletion({
      title: `Delete “${label}”?`,
      performDeletion: () => deleteAnnotation(toolkit, map.id, id),
    });
  }

  function confirmDeletionOfImported(): void {
    setDeletion({
      title: `Delete ${formatCount(importedCount, 'imported annotation')}?`,
      performDeletion: () => deleteAnnotationsFromSource(toolkit, map.id, 'file'),
    });
  }

  return (
    <>
      <FlatList
        data={annotations}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AnnotationRow map={map} annotation={item} onDelete={() => confirmDeletion(item)} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <Text role="heading" variant="title">
              {map.displayName}
            </Text>
            <MapSummary map={map} annotations={annotations} />
            {importedCount > 1 && (
              <Button
                variant="secondary"
                icon={Trash2}
                label="Delete all imported"
                onPress={confirmDeletionOfImported}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={MapPin}
            title="No annotations yet"
            message={
              map.annotationsUrl === null
                ? 'Import a JSON list with an id, a label and a position in each entry. Or place one in Verify once you are localized.'
                : 'Refresh to download them from this map’s URL, or import a JSON file.'
            }
          />
        }
        contentContainerStyle={styles.content}
      />
      {deletion && <DeleteDialog {...deletion} onDeleted={closeDialog} onCancel={closeDialog} />}
    </>
  );
}

function MapSummary({ map, annotations }: Props): ReactNode {
  const { annotationsUrl, origin } = map;
  return (
    <RowSection>
      <ValueRow label="Annotations" value={String(annotations.length)} />
      {annotationsUrl !== null && (
        <ValueRow label="Downloads from" value={new URL(annotationsUrl).host} />
      )}
      {origin && (
        <ValueRow
          label="Origin"
          value={`${origin.latitudeDeg.toFixed(8)}°, ${origin.longitudeDeg.toFixed(8)}°, ${origin.heightM.toFixed(3)} m`}
        />
      )}
    </RowSection>
  );
}

function describeAnnotation(annotation: StoredAnnotation, { origin }: MapRef): string {
  const sourceLabel = SOURCE_LABELS[annotation.source];
  if (hasMapPosition(annotation, origin)) return sourceLabel;
  return origin
    ? `${sourceLabel}. Hidden: it needs a “geoOrigin” on this georeferenced map.`
    : `${sourceLabel}. Hidden until the map gives a georeferenced fix.`;
}

function AnnotationRow(props: {
  map: MapRef;
  annotation: StoredAnnotation;
  onDelete: () => void;
}): ReactNode {
  const { label, position, source } = props.annotation;
  const coordinates = [position.x, position.y, position.z].map((valueM) => valueM.toFixed(2));
  // The next download would restore an annotation that came from the URL.
  const isDeletable = source !== 'url';
  return (
    <RuledRow>
      <ListRow
        title={label}
        subtitle={describeAnnotation(props.annotation, props.map)}
        trailing={
          isDeletable && (
            <IconButton
              label={`Delete ${label}`}
              icon={Trash2}
              color="secondary"
              onPress={props.onDelete}
            />
          )
        }
      >
        <Text variant="code" color="secondary">{`${coordinates.join(', ')} m`}</Text>
      </ListRow>
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  header: { marginBottom: SPACING.lg, gap: SPACING.sm },
});
