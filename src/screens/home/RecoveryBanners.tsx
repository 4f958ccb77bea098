import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useToolkit } from '../../ui/AppRuntime';
import { Banner } from '../../ui/Banner';
import { useStoredData } from '../../ui/data/useStoredData';

/** Shows the recovery result of each interrupted recording, until the user has opened it. */
export function RecoveryBanners(): ReactNode {
  const { library } = useToolkit();
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  const { data: items = [] } = useStoredData(['recoveredItems'], () =>
    library.listRecoveredItems(),
  );

  function openItem(id: string): void {
    setOpenedIds([...openedIds, id]);
    router.navigate(`/library/${id}`);
  }

  return items
    .filter(({ id }) => !openedIds.includes(id))
    .map(({ id, name, state }) => (
      <Banner
        key={id}
        tone={state === 'failed' ? 'danger' : 'success'}
        title={
          state === 'failed' ? 'An interrupted recording isn’t saved yet' : 'Recording recovered'
        }
        message={name}
        action={{ label: 'Open', onPress: () => openItem(id) }}
      />
    ));
}
