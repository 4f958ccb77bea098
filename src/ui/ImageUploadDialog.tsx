import type { ReactNode } from 'react';

import type { Profile } from '../core/profiles/Profile';
import { useToolkit } from './AppRuntime';
import { useAction } from './data/useAction';
import { Dialog } from './Dialog';

interface Props {
  profile: Profile;
  /** Called after the answer has been stored. */
  onAccept: () => void;
  onCancel: () => void;
}

/** Mount it before sending images while `settings.values.hasAcceptedImageUpload` is false. */
export function ImageUploadDialog({ profile, onAccept, onCancel }: Props): ReactNode {
  const { settings } = useToolkit();
  const acceptAction = useAction(() => settings.setValue('hasAcceptedImageUpload', true), onAccept);
  return (
    <Dialog
      title="Camera images go to your provider"
      message={`To find your position, the app sends camera images to ${profile.endpoint}. They can show people and private spaces, and the provider’s terms decide how long they are kept.`}
      confirmLabel="Continue"
      onConfirm={acceptAction.run}
      onCancel={onCancel}
      action={acceptAction}
    />
  );
}
