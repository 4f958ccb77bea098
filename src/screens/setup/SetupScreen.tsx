import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/data/QueryView';
import { useProfiles } from '../../ui/data/useProfiles';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ProfileSection } from './ProfileSection';

export function SetupScreen(): ReactNode {
  const query = useProfiles();
  return (
    <Screen
      title="Setup"
      footer={
        <Button label="Add profile" icon={Plus} onPress={() => router.navigate('/setup/new')} />
      }
    >
      <QueryView query={query}>
        {(profiles) =>
          profiles.length === 0 ? (
            <EmptyState
              icon={KeyRound}
              title="No profiles yet"
              message="A profile holds your localization provider’s credentials and your maps. Verify needs one; Record and Capture don’t."
            />
          ) : (
            profiles.map((profile) => <ProfileSection key={profile.id} profile={profile} />)
          )
        }
      </QueryView>
    </Screen>
  );
}
