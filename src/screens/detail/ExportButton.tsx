import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import type { Item } from '../../core/library/Item';
import { useToolkit } from '../../ui/AppRuntime';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/data/useAction';

const LABEL_BY_STATE: Partial<Record<Item['state'], string>> = {
  exported: 'Export again',
  failed: 'Retry export',
};

/** An export copies nothing, so its progress is a spinner that lasts until the share sheet closes. */
export function ExportButton({ item }: { item: Item }): ReactNode {
  const { library } = useToolkit();
  const { run, isPending, error } = useAction(() => library.exportItem(item.id));
  const idleLabel = LABEL_BY_STATE[item.state] ?? 'Export';
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        label={isPending ? 'Exporting…' : idleLabel}
        variant={item.state === 'exported' ? 'secondary' : 'primary'}
        icon={Share}
        isBusy={isPending}
        onPress={run}
      />
    </>
  );
}
