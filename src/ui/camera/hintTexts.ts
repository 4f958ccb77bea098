import type { CaptureHint } from '../../core/capture/HintSelector';

/** All tools use the same words for the same problem. */
export const HINT_TEXTS: Record<CaptureHint, string> = {
  initializing: 'Move the phone slowly to start tracking',
  tracking_lost: 'Tracking lost – return to last area',
  insufficient_light: 'Too dark – add light',
  // ARKit reports darkness with this status too.
  insufficient_features: 'Too little texture – aim at well-lit details',
  excessive_motion: 'Move slower',
  rotation_without_translation: 'Keep walking while you turn',
  overheating: 'Phone too hot – finish soon and let it cool',
};
