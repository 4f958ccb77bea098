import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import type { Item } from '../../core/library/Item';
import { useToolkit } from '../../ui/AppRuntime';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useArSessionState } from '../../ui/camera/useArSessionState';
import { useAction } from '../../ui/data/useAction';

export function SavedDump({ item }: { item: Item }): ReactNode {
  const { library } = useToolkit();
  const exportAction = useAction(() => library.exportItem(item.id));
  // Sharing can send the app to the background, which would end a recording behind this sheet.
  const canExport = useArSessionState().status !== 'running';
  return (
    <>
      <Banner
        tone="success"
        title="Dump saved"
        message={`“${item.name}” is in the Library, under Diagnostics. It stays on this phone until you export it.`}
      />
      <ErrorBanner error={exportAction.error} />
      {canExport && (
        <Button
          label="Export"
          icon={Share}
          isBusy={exportAction.isPending}
          onPress={exportAction.run}
        />
      )}
      <Button label="Done" variant={canExport ? 'secondary' : 'primary'} onPress={router.back} />
    </>
  );
}
