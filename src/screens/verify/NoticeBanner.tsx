import type { ReactNode } from 'react';

import { CHECKPOINT_TIMEOUT_MS, type Checkpoint } from '../../core/sessions/VerifySession';
import { formatCount } from '../../core/text/format';
import type { CheckpointInterruption, Notice } from '../../core/verify/NoticeSlot';
import { Banner, type BannerProps } from '../../ui/Banner';

const INTERRUPTION_MESSAGES: Record<CheckpointInterruption, string> = {
  offline: 'The phone went offline. Test again when it is connected.',
  camera_stopped: 'The camera stopped. Test again.',
  credentials_rejected: 'The service rejected the credentials.',
  moved: 'You left the spot before the fix. Stand still and test again.',
};

interface Props {
  notice: Notice;
  /** Null while a recording runs. */
  onRecord: (() => void) | null;
}

export function NoticeBanner(props: Props): ReactNode {
  return <Banner {...describeNotice(props)} />;
}

function describeNotice({ notice, onRecord }: Props): BannerProps {
  const recordingOffer = onRecord
    ? {
        message: 'Record now to keep the last 30 s.',
        action: { label: 'Record', onPress: onRecord },
      }
    : { message: 'It is in the recording.' };
  switch (notice.type) {
    case 'drift':
      return {
        tone: 'warning',
        title: `Drift of ${notice.translationM.toFixed(2)} m`,
        ...recordingOffer,
      };
    case 'marker':
      return { tone: 'primary', title: 'Moment marked', ...recordingOffer };
    case 'annotations_hidden':
      return {
        tone: 'warning',
        title: `${formatCount(notice.count, 'annotation')} hidden`,
        message: 'On a georeferenced map, each entry of a file needs a “geoOrigin”.',
      };
    case 'checkpoint_completed':
      return describeCheckpoint(notice.checkpoint);
    case 'checkpoint_interrupted':
      return {
        tone: 'warning',
        title: `Not tested: ${notice.name}`,
        message: INTERRUPTION_MESSAGES[notice.reason],
      };
  }
}

function describeCheckpoint({ name, result, timeToFixMs }: Checkpoint): BannerProps {
  if (timeToFixMs !== null) {
    const message = `Fix after ${(timeToFixMs / 1000).toFixed(1)} s.`;
    return { tone: 'success', title: `Passed: ${name}`, message };
  }
  if (result === 'failed') {
    const message = `No fix in ${CHECKPOINT_TIMEOUT_MS / 1000} s.`;
    return { tone: 'danger', title: `Failed: ${name}`, message };
  }
  return {
    tone: 'warning',
    title: `No answer: ${name}`,
    message: 'Service errors or poor tracking prevented the test.',
  };
}
