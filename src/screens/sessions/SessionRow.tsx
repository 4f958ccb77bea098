import type { ComponentProps, ReactNode } from 'react';

import { PROVIDERS } from '../../core/localization/providers/registry';
import type { VerifySession } from '../../core/sessions/VerifySession';
import { formatCount, formatDateTime } from '../../core/text/format';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'onPress' | 'selection'> {
  session: VerifySession;
}

export function SessionRow({ session, ...rowProps }: Props): ReactNode {
  const { localizedCount, notFoundCount, errorCount } = session;
  const counts = [`${localizedCount} localized`, `${notFoundCount} not found`];
  if (errorCount > 0) counts.push(formatCount(errorCount, 'error'));
  return (
    <ListRow
      title={session.mapName}
      subtitle={`${PROVIDERS[session.provider].label} · ${formatDateTime(session.startedAt)}`}
      {...rowProps}
    >
      <Text variant="code">{counts.join(' · ')}</Text>
    </ListRow>
  );
}
