import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { PROVIDERS } from '../../core/localization/providers/registry';
import { storeConnectionTest, testConnection } from '../../core/profiles/connectionTest';
import type { Profile } from '../../core/profiles/Profile';
import { getConnection } from '../../core/profiles/profileStorage';
import { useToolkit } from '../../ui/AppRuntime';
import { Badge } from '../../ui/Badge';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { useAction } from '../../ui/data/useAction';
import { ListRow } from '../../ui/ListRow';
import { RowSection, Section } from '../../ui/Section';

/** A profile and its maps, with a banner unless its connection test has passed. */
export function ProfileSection({ profile }: { profile: Profile }): ReactNode {
  const { lastTestResult } = profile;
  const openProfile = (): void => router.navigate(`/setup/${profile.id}`);
  return (
    <Section title={PROVIDERS[profile.provider].label}>
      {lastTestResult === 'untested' && <UntestedBanner profile={profile} />}
      {lastTestResult === 'failed' && (
        <Banner
          tone="danger"
          title="Credentials rejected"
          message="Correct them and test the connection again."
          action={{ label: 'Edit', onPress: openProfile }}
        />
      )}
      <RowSection>
        <ListRow
          icon={KeyRound}
          title={profile.name}
          subtitle={new URL(profile.endpoint).host}
          trailing={lastTestResult === 'ok' && <Badge label="OK" color="success" />}
          onPress={openProfile}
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
    </Section>
  );
}

function UntestedBanner({ profile }: { profile: Profile }): ReactNode {
  const toolkit = useToolkit();
  const { run, isPending, error } = useAction(async () => {
    const test = await testConnection(toolkit, await getConnection(toolkit, profile));
    await storeConnectionTest(toolkit, profile.id, test);
  });
  if (error) return <ErrorBanner error={error} onRetry={run} />;
  return (
    <Banner
      tone="warning"
      title={isPending ? 'Testing…' : 'Not tested'}
      message="Verify needs a successful connection test."
      action={{ label: 'Test now', onPress: run }}
    />
  );
}
