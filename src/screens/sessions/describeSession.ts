import { PROVIDERS } from '../../core/localization/providers/registry';
import type { VerifySession } from '../../core/sessions/VerifySession';
import { formatDateTime } from '../../core/text/format';

export function getProviderLabel(session: VerifySession): string {
  return PROVIDERS[session.provider].label;
}

export function formatSessionSubtitle(session: VerifySession): string {
  return `${getProviderLabel(session)} · ${formatDateTime(session.startedAt)}`;
}
