import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactNode } from 'react';

import type { Item } from '../../core/library/Item';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/data/QueryView';
import { EmptyState } from '../../ui/EmptyState';
import { useRouteItem } from '../../ui/items/itemQueries';
import { StopNotice } from '../../ui/items/StopNotice';
import { usePlayback } from '../../ui/items/usePlayback';
import { Screen } from '../../ui/Screen';
import { CaptureReview } from './CaptureReview';

/** Opens after Stop. The capture is already saved under its default name. */
export function CaptureSummaryScreen(): ReactNode {
  const itemQuery = useRouteItem();
  const itemId = itemQuery.data?.id;
  const continueButton = itemId !== undefined && <ContinueButton itemId={itemId} />;
  return (
    <Screen title="Capture summary" footer={continueButton}>
      <QueryView query={itemQuery}>
        {(item) =>
          item ? (
            <SummaryContent item={item} />
          ) : (
            <EmptyState icon={FileX} title="This capture was deleted" />
          )
        }
      </QueryView>
    </Screen>
  );
}

function SummaryContent({ item }: { item: Item }): ReactNode {
  const playbackResult = usePlayback(item.filePath);
  return (
    <>
      <StopNotice stopReason={item.stopReason} />
      <CaptureReview item={item} {...playbackResult} />
    </>
  );
}

/** The Save sheet closes to the Library, which shows the saved capture and leads to its export. */
function ContinueButton({ itemId }: { itemId: string }): ReactNode {
  const [wasPressed, setWasPressed] = useState(false);
  // An effect, so that a double tap navigates once.
  useEffect(() => {
    if (!wasPressed) return;
    router.replace('/library');
    router.push(`/save/${itemId}`);
  }, [wasPressed, itemId]);
  return <Button label="Continue" onPress={() => setWasPressed(true)} />;
}
