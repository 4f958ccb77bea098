import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { PROVIDERS } from '../../core/localization/providers/registry';
import type { Profile } from '../../core/profiles/Profile';
import { listProfiles } from '../../core/profiles/profileStorage';
import { useToolkit } from '../../ui/AppRuntime';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/data/QueryView';
import { useStoredData } from '../../ui/data/useStoredData';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { RowSection } from '../../ui/Section';
import type { Tone } from '../../ui/theme';

const TEST_RESULTS: Record<
  Profile['lastTestResult'],
  { label: string; tone: Tone; note?: string }
> = {
  ok: { label: 'OK', tone: 'success' },
  failed: {
    label: 'Failed',
    tone: 'danger',
    note: 'Correct the credentials and test the connection to use this profile in Verify.',
  },
  untested: {
    label: 'Untested',
    tone: 'warning',
    note: 'Open this profile and test the connection to use it in Verify.',
  },
};

export function SetupScreen(): ReactNode {
  const toolkit = useToolkit();
  const query = useStoredData(['profiles'], () => listProfiles(toolkit));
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

function ProfileSection({ profile }: { profile: Profile }): ReactNode {
  const { label, tone, note } = TEST_RESULTS[profile.lastTestResult];
  return (
    <RowSection title={PROVIDERS[profile.provider].label} note={note}>
      <ListRow
        icon={KeyRound}
        title={profile.name}
        subtitle={new URL(profile.endpoint).host}
        trailing={<Badge label={label} color={tone} />}
        onPress={() => router.navigate(`/setup/${profile.id}`)}
      />
      {profile.maps.map((map) => (
        <ListRow
          key={map.id}
          icon={MapPin}
          title={map.displayName}
          subtitle={`Annotations of ${map.mapId}`}
          onPress={() => router.navigate(`/annotations/${map.id}`)}
        />
      ))}
    </RowSection>
  );
}
