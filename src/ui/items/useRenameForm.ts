import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type Control } from 'react-hook-form';
import * as v from 'valibot';

import type { Item } from '../../core/library/Item';
import { ItemNameSchema } from '../../core/library/itemName';
import { useToolkit } from '../AppRuntime';
import { useAction, type Action } from '../data/useAction';

const resolver = valibotResolver(v.object({ name: ItemNameSchema }));

export interface RenameResult {
  storedName: string;
  /** Another item has the typed name, so the stored name has a suffix. */
  wasNameTaken: boolean;
}

export interface RenameForm {
  control: Control<{ name: string }>;
  hasChanges: boolean;
  submit: () => void;
  action: Action<string, RenameResult>;
}

export function useRenameForm(item: Item, onRenamed?: () => void): RenameForm {
  const { library } = useToolkit();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { name: item.name },
  });
  const action = useAction(async (name: string) => {
    const { name: storedName } = await library.renameItem(item.id, name);
    return { storedName, wasNameTaken: storedName !== name };
  }, onRenamed);
  const submit = handleSubmit(({ name }) => action.run(name));
  return { control, hasChanges: formState.isDirty, submit: () => void submit(), action };
}
