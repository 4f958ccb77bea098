import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Item } from '../../core/library/Item';
import { formatBytes, formatDuration } from '../../core/text/format';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { FigureGrid } from '../../ui/FigureGrid';
import { DeleteItemsDialog } from '../../ui/items/DeleteItemsDialog';
import { ItemNameField } from '../../ui/items/ItemNameField';
import { StopNotice } from '../../ui/items/StopNotice';
import { StreamGapNotice } from '../../ui/items/StreamGapNotice';
import { useRenameForm, type RenameResult } from '../../ui/items/useRenameForm';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { NavigateBack } from '../../ui/NavigateBack';
import { Text } from '../../ui/Text';

export function SaveForm({ item }: { item: Item }): ReactNode {
  const form = useRenameForm(item);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (form.action.result) return <SaveResult {...form.action.result} />;
  return (
    <>
      <StopNotice stopReason={item.stopReason} />
      <FigureGrid
        figures={[
          { label: 'Duration', value: formatDuration(item.durationS) },
          { label: 'Size', value: formatBytes(item.sizeBytes) },
        ]}
      />
      {item.type !== 'map_capture' && <StreamGapNotice itemId={item.id} />}
      <ItemNameField form={form} />
      <ErrorBanner error={form.action.error} />
      <Columns>
        <Button variant="danger" label="Discard" onPress={() => setIsConfirmingDiscard(true)} />
        <Button label="Save" isBusy={form.action.isPending} onPress={form.submit} />
      </Columns>
      <Text variant="caption" color="secondary">
        It’s already in the Library, and stays there if you close this sheet.
      </Text>
      {isConfirmingDiscard && (
        <DeleteItemsDialog
          items={[item]}

          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
      <LeaveGuard
        hasChanges={form.hasChanges}
        title="Close without the new name?"
        confirmLabel="Keep old name"
      />
    </>
  );
}

function SaveResult({ storedName, wasNameTaken }: RenameResult): ReactNode {
  if (!wasNameTaken) return <NavigateBack />;
  return (
    <>
      <Banner
        tone="success"
        title={`Saved as “${storedName}”`}
        message="Another item already has the name that you typed."
      />
      <Button label="Done" onPress={router.back} />
    </>
  );
}
