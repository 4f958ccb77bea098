import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { useToolkit } from '../../ui/AppRuntime';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/data/QueryView';
import { useStoredData } from '../../ui/data/useStoredData';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { CaptureReview } from './CaptureReview';

/** Opens after Stop. The capture is already saved under its default name. */
export function CaptureSummaryScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { library } = useToolkit();
  const itemQuery = useStoredData(['item', itemId], () => library.getItem(itemId));
  const continueButton = itemQuery.data && (
    <Button label="Continue" onPress={() => router.replace(`/save/${itemId}`)} />
  );
  return (
    <Screen title="Capture summary" footer={continueButton}>
      <QueryView query={itemQuery}>
        {(item) =>
          item ? (
            <CaptureReview item={item} />
          ) : (
            <EmptyState icon={FileX} title="This capture was deleted" />
          )
        }
      </QueryView>
    </Screen>
  );
}
