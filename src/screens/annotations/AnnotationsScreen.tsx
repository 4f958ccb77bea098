import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { listAnnotations } from '../../core/annotations/annotationStorage';
import { getMapTarget } from '../../core/profiles/profileStorage';
import { useToolkit } from '../../ui/AppRuntime';
import { QueryView } from '../../ui/data/QueryView';
import { useStoredData } from '../../ui/data/useStoredData';
import { Screen } from '../../ui/Screen';
import { AnnotationActions } from './AnnotationActions';
import { AnnotationList } from './AnnotationList';

export function AnnotationsScreen(): ReactNode {
  const toolkit = useToolkit();
  const { mapRefId } = useLocalSearchParams<{ mapRefId: string }>();
  const query = useStoredData(['mapWithAnnotations', mapRefId], async () => ({
    target: await getMapTarget(toolkit, mapRefId),
    annotations: await listAnnotations(toolkit, mapRefId),
  }));
  return (
    <Screen
      title="Annotations"
      isScrollable={false}
      footer={query.data && <AnnotationActions target={query.data.target} />}
    >
      <QueryView query={query}>
        {({ target, annotations }) => <AnnotationList map={target.map} annotations={annotations} />}
      </QueryView>
    </Screen>
  );
}
