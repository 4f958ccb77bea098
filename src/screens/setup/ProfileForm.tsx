import { valibotResolver } from '@hookform/resolvers/valibot';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { ProfileSchema, type ProfileInput } from '../../core/profiles/profileSchema';
import { deleteProfile } from '../../core/profiles/profileStorage';
import { saveProfile } from '../../core/profiles/saveProfile';
import { useToolkit } from '../../ui/AppRuntime';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/data/useAction';
import { DeleteDialog } from '../../ui/DeleteDialog';
import { IconButton } from '../../ui/IconButton';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { NavigateBack } from '../../ui/NavigateBack';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FormTextField } from '../../ui/TextField';
import { ConnectionFields } from './ConnectionFields';
import { ConnectionTestPanel } from './ConnectionTestPanel';
import { MapListFields } from './MapListFields';
import type { InitialProfileForm, ProfileFormState } from './profileFormValues';

export function ProfileForm({ values, storedTest }: InitialProfileForm): ReactNode {
  const toolkit = useToolkit();
  const form = useForm({
    defaultValues: values,
    resolver: valibotResolver(ProfileSchema),
    mode: 'onTouched',
  });
  const [tests, setTests] = useState(storedTest ? [storedTest] : []);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const saveAction = useAction(
    (input: ProfileInput) => saveProfile(toolkit, input, tests),
    () => setIsFinished(true),
  );

  const profileId = values.id;
  const { isSubmitted, isDirty } = form.formState;
  return (
    <Screen
      title={profileId ? 'Edit profile' : 'New profile'}
      headerRight={
        profileId !== undefined && (
          <IconButton
            label="Delete profile"
            icon={Trash2}
            color="onHeader"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <>
          <ErrorBanner error={saveAction.error} />
          {isSubmitted && <FirstFieldError form={form} />}
          <Button
            label="Save"
            onPress={form.handleSubmit(saveAction.run)}
            isBusy={saveAction.isPending || isFinished}
          />
        </>
      }
    >
      <FormTextField control={form.control} name="name" label="Profile name" />
      <ConnectionFields form={form} />
      <ConnectionTestPanel
        form={form}
        tests={tests}
        onTest={(test) => setTests((earlierTests) => [test, ...earlierTests])}
      />
      <MapListFields form={form} />
      {isFinished ? <NavigateBack /> : <LeaveGuard hasChanges={isDirty} />}
      {profileId !== undefined && isConfirmingDeletion && !isFinished && (
        <DeleteDialog
          title="Delete this profile?"
          message="Its credentials, maps and annotations are removed from this phone. Past sessions and recordings stay."
          performDeletion={() => deleteProfile(toolkit, profileId)}
          onCancel={() => setIsConfirmingDeletion(false)}
          onDeleted={() => setIsFinished(true)}
        />
      )}
    </Screen>
  );
}

/** Repeats the message beside Save, because the footer or the keyboard can cover it at its field. */
function FirstFieldError({ form }: { form: ProfileFormState }): ReactNode {
  const { issues } = v.safeParse(ProfileSchema, useWatch({ control: form.control }));
  if (!issues) return null;
  return (
    <Text variant="caption" color="danger">
      Not saved. {issues[0].message}
    </Text>
  );
}
