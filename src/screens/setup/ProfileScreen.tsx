import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useToolkit } from '../../ui/AppRuntime';
import { QueryView } from '../../ui/data/QueryView';
import { useImmutableData } from '../../ui/data/useImmutableData';
import { Screen } from '../../ui/Screen';
import { ProfileForm } from './ProfileForm';
import { loadProfileForm } from './profileFormValues';

export function ProfileScreen(): ReactNode {
  const toolkit = useToolkit();
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  // The form owns its values once they are loaded, so actions must not reload them.
  const query = useImmutableData(['profileForm', profileId], () =>
    loadProfileForm(toolkit, profileId),
  );
  if (query.data) return <ProfileForm {...query.data} />;
  return (
    <Screen title="Profile">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
