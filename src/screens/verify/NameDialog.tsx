import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { AnnotationLabelSchema } from '../../core/annotations/Annotation';
import { useAction } from '../../ui/data/useAction';
import { Dialog } from '../../ui/Dialog';
import { FormTextField } from '../../ui/TextField';

const resolver = valibotResolver(v.object({ name: AnnotationLabelSchema }));

interface Props {
  title: string;
  message: string;
  /** The keyboard opens by itself only if this is empty. */
  initialName: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for the name of a checkpoint or an annotation. */
export function NameDialog({ initialName, onSubmit, onClose, ...dialogProps }: Props): ReactNode {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: initialName } });
  const action = useAction(onSubmit, onClose);
  const submitForm = handleSubmit(({ name }) => action.run(name));
  return (
    <Dialog {...dialogProps} onConfirm={submitForm} onCancel={onClose} action={action}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={initialName === ''}
        selectTextOnFocus
        returnKeyType="done"
      />
    </Dialog>
  );
}
