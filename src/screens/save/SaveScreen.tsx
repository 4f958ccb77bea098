import type { ReactNode } from 'react';

import { QueryView } from '../../ui/data/QueryView';
import { useRouteItem } from '../../ui/items/itemQueries';
import { ITEM_TYPE_LABELS } from '../../ui/items/itemTexts';
import { NavigateBack } from '../../ui/NavigateBack';
import { SheetScreen } from '../../ui/SheetScreen';
import { SaveForm } from './SaveForm';

/** The item is already saved under its default name, so dismissing the sheet keeps it. */
export function SaveScreen(): ReactNode {
  const itemQuery = useRouteItem();
  const typeLabel = itemQuery.data ? ITEM_TYPE_LABELS[itemQuery.data.type] : '';
  return (
    <SheetScreen title={`Save ${typeLabel.toLowerCase()}`}>
      <QueryView query={itemQuery}>
        {(item) => (item ? <SaveForm item={item} /> : <NavigateBack />)}
      </QueryView>
    </SheetScreen>
  );
}
