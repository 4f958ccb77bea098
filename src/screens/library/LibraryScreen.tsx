import type { ReactNode } from 'react';

import { ITEM_TYPES } from '../../core/library/Item';
import { useToolkit } from '../../ui/AppRuntime';
import { QueryView } from '../../ui/data/QueryView';
import { useStoredData } from '../../ui/data/useStoredData';
import { ItemBrowser } from './ItemBrowser';
import { TAB_BY_ITEM_TYPE } from './libraryTabs';

/** Opens on the tab of the newest item. */
export function LibraryScreen(): ReactNode {
  const { library } = useToolkit();
  const tabQuery = useStoredData(['newestItemTab'], async () => {
    const [newestItem] = await library.listItems({ types: ITEM_TYPES, limit: 1, offset: 0 });
    return TAB_BY_ITEM_TYPE[newestItem?.type ?? 'sim_recording'];
  });
  return <QueryView query={tabQuery}>{(tab) => <ItemBrowser initialTab={tab} />}</QueryView>;
}
