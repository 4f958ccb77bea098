import type { ReactNode } from 'react';

import type { CaptureHint } from '../../core/capture/HintSelector';
import { Banner } from '../../ui/Banner';

const TEXT_BY_HINT: Record<CaptureHint, string> = {
  initializing: 'Move the phone slowly to start tracking',
  tracking_lost: 'Tracking lost – return to last area',
  insufficient_light: 'Too dark – turn on more light',
  insufficient_features: 'Too little texture – aim at furniture or signs',
  excessive_motion: 'Move slower',
  rotation_without_translation: 'Keep walking while you turn',
  overheating: 'Phone too hot – finish soon and let it cool',
};

export function HintBanner({ hint }: { hint: CaptureHint }): ReactNode {
  return (
    <Banner tone={hint === 'tracking_lost' ? 'danger' : 'warning'} title={TEXT_BY_HINT[hint]} />
  );
}
