import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';

import type { MapTarget } from '../../core/profiles/Profile';
import { useToolkit } from '../../ui/AppRuntime';
import { IconButton } from '../../ui/IconButton';
import { ImageUploadDialog } from '../../ui/ImageUploadDialog';
import { ListRow } from '../../ui/ListRow';
import { MapPicker } from '../../ui/MapPicker';
import { Screen } from '../../ui/Screen';
import { RowSection } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function VerifyPickerScreen(): ReactNode {
  const { settings } = useToolkit();
  const [unconfirmedTarget, setUnconfirmedTarget] = useState<MapTarget | null>(null);

  function startVerify({ map }: MapTarget): void {
    setUnconfirmedTarget(null);
    router.navigate({ pathname: '/verify/live', params: { mapRefId: map.id } });
  }

  function selectTarget(target: MapTarget): void {
    if (settings.values.hasAcceptedImageUpload) startVerify(target);
    else setUnconfirmedTarget(target);
  }

  return (
    <Screen
      title="Verify"
      headerRight={
        <IconButton
          label="Setup"
          icon={KeyRound}
          color="onHeader"
          onPress={() => router.navigate('/setup')}
        />
      }
    >
      <Text color="secondary">
        Tap the map of the site that you are at. The camera starts at once.
      </Text>
      <MapPicker onSelect={selectTarget} />
      <RowSection title="Reports">
        <ListRow
          icon={ClipboardCheck}
          title="Past sessions"
          onPress={() => router.navigate('/sessions')}
        />
      </RowSection>
      {unconfirmedTarget && (
        <ImageUploadDialog
          profile={unconfirmedTarget.profile}
          onAccept={() => startVerify(unconfirmedTarget)}
          onCancel={() => setUnconfirmedTarget(null)}
        />
      )}
    </Screen>
  );
}
