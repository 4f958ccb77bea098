import type { ReactNode } from 'react';

import { FormTextField } from '../TextField';
import type { RenameForm } from './useRenameForm';

export function ItemNameField({ form }: { form: RenameForm }): ReactNode {
  return (
    <FormTextField
      control={form.control}
      name="name"
      label="Name"
      hint="Letters, digits, spaces, dashes and underscores"
      autoCapitalize="none"
      selectTextOnFocus
      returnKeyType="done"
      onSubmitEditing={form.submit}
    />
  );
}
