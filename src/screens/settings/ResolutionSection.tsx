import type { ReactNode } from 'react';

import { RESOLUTIONS, type Resolution } from '../../core/tracking/cameraFormat';
import { useToolkit } from '../../ui/AppRuntime';
import { ErrorBanner } from '../../ui/Banner';
import { useAction } from '../../ui/data/useAction';
import { Section } from '../../ui/Section';
import { Tabs } from '../../ui/Tabs';
import { useSettings } from './useSettings';

const OPTIONS = RESOLUTIONS.map((value) => ({ value, label: value }));

export function ResolutionSection(): ReactNode {
  const { settings } = useToolkit();
  const { resolution } = useSettings();
  const saveAction = useAction((value: Resolution) => settings.setValue('resolution', value));
  return (
    <Section title="Recording resolution" note="1080p takes about twice the storage.">
      <Tabs role="radio" options={OPTIONS} value={resolution} onChange={saveAction.run} />
      <ErrorBanner error={saveAction.error} />
    </Section>
  );
}
