import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';

import { PROVIDERS } from '../core/localization/providers/registry';
import type { MapTarget, Profile } from '../core/profiles/Profile';
import { Banner } from './Banner';
import { Button } from './Button';
import { QueryView } from './data/QueryView';
import { useProfiles } from './data/useProfiles';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { RowSection, Section } from './Section';

const PROFILE_PROBLEMS = {
  failed: {
    tone: 'danger',
    title: 'Credentials rejected',
    message: 'Correct them and test the connection again.',
  },
  untested: {
    tone: 'warning',
    title: 'Not tested yet',
    message: 'Test the connection to use this profile’s maps.',
  },
  no_maps: {
    tone: 'primary',
    title: 'No maps yet',
    message: 'Add the ID of a map that you built with this provider.',
  },
} as const;

interface Props {
  onSelect: (target: MapTarget) => void;
  /** If given, also as null, the maps are radio buttons instead of links. */
  selectedMapRefId?: string | null;
}

/** Lists each profile's maps, or what must be done in Setup before they can be used. */
export function MapPicker(props: Props): ReactNode {
  const query = useProfiles();
  return (
    <QueryView query={query}>
      {(profiles) =>
        profiles.length === 0 ? (
          <EmptyState
            icon={KeyRound}
            title="No profiles yet"
            message="Add your localization provider’s credentials and a map."
          >
            <Button label="Add a profile" onPress={() => router.navigate('/setup/new')} />
          </EmptyState>
        ) : (
          profiles.map((profile) => <ProfileMaps key={profile.id} profile={profile} {...props} />)
        )
      }
    </QueryView>
  );
}

function ProfileMaps(props: Props & { profile: Profile }): ReactNode {
  const { profile, onSelect, selectedMapRefId } = props;
  const { lastTestResult, maps } = profile;
  const title = `${profile.name} · ${PROVIDERS[profile.provider].label}`;
  if (lastTestResult !== 'ok' || maps.length === 0) {
    return (
      <Section title={title}>
        <Banner
          {...PROFILE_PROBLEMS[lastTestResult === 'ok' ? 'no_maps' : lastTestResult]}
          action={{ label: 'Open Setup', onPress: () => router.navigate(`/setup/${profile.id}`) }}
        />
      </Section>
    );
  }
  return (
    <RowSection title={title}>
      {maps.map((map) => (
        <ListRow
          key={map.id}
          icon={MapIcon}
          title={map.displayName}
          subtitle={map.mapId}
          onPress={() => onSelect({ profile, map })}
          selection={
            selectedMapRefId === undefined
              ? undefined
              : { role: 'radio', isChecked: map.id === selectedMapRefId }
          }
        />
      ))}
    </RowSection>
  );
}
