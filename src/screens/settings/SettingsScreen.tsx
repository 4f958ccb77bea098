import { router } from 'expo-router';
import FileArchive from 'lucide-react-native/icons/file-archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { useToolkit } from '../../ui/AppRuntime';
import { ArCoreDisclosure } from '../../ui/ArCoreDisclosure';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { RowSection } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { DeleteDataSection } from './DeleteDataSection';
import { PrivacySection } from './PrivacySection';
import { ResolutionSection } from './ResolutionSection';
import { StorageSection } from './StorageSection';

export function SettingsScreen(): ReactNode {
  const { appInfo } = useToolkit();
  return (
    <Screen title="Settings">
      <RowSection>
        <ListRow
          title="Setup"
          subtitle="Credential profiles and maps"
          icon={KeyRound}
          onPress={() => router.navigate('/setup')}
        />
        <ListRow
          title="Diagnostic dump"
          subtitle="Logs and requests, for support"
          icon={FileArchive}
          onPress={() => router.navigate('/diagnostics')}
        />
      </RowSection>
      <StorageSection />
      <ResolutionSection />
      <PrivacySection />
      <DeleteDataSection />
      <RowSection title="About">
        <ValueRow label="Version" value={appInfo.version} />
      </RowSection>
      <ArCoreDisclosure />
    </Screen>
  );
}
