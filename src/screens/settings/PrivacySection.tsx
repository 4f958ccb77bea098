import type { ReactNode } from 'react';

import { setLocationTagging } from '../../core/settings/setLocationTagging';
import { useToolkit } from '../../ui/AppRuntime';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { useAction } from '../../ui/data/useAction';
import { RowSection } from '../../ui/Section';
import { SwitchRow } from './SwitchRow';
import { useSettings } from './useSettings';

export function PrivacySection(): ReactNode {
  const toolkit = useToolkit();
  const { locationTagging, uploadOptIn } = useSettings();
  const taggingAction = useAction((isOn: boolean) => setLocationTagging(toolkit, isOn));
  const uploadAction = useAction((isOn: boolean) => toolkit.settings.setValue('uploadOptIn', isOn));
  const openSettingsAction = useAction(() => toolkit.openAppSettings());
  const hasLogServer = toolkit.logSink !== null;
  return (
    <>
      <RowSection title="Privacy">
        <SwitchRow
          title="Location tagging"
          subtitle="Saves where each new item was made. Exports include it."
          isOn={locationTagging}
          onChange={taggingAction.run}
        />
        <SwitchRow
          title="Upload diagnostics"
          subtitle={
            hasLogServer
              ? 'Sends new logs and your phone model to the app’s team. No images, names or locations.'
              : 'Unavailable, because this build of the app has no log server. Create a diagnostic dump to share logs.'
          }
          isOn={hasLogServer && uploadOptIn}
          isDisabled={!hasLogServer}
          onChange={uploadAction.run}
        />
      </RowSection>
      {taggingAction.result === 'permission_denied' && (
        <Banner
          tone="warning"
          title="No location access"
          message="Allow it for this app, then turn tagging on."
          action={{ label: 'Open settings', onPress: openSettingsAction.run }}
        />
      )}
      <ErrorBanner error={taggingAction.error ?? uploadAction.error ?? openSettingsAction.error} />
    </>
  );
}
