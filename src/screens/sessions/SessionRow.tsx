import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VerifySession } from '../../core/sessions/VerifySession';
import { formatCount } from '../../core/text/format';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { formatSessionSubtitle } from './describeSession';

type RowProps = Pick<ComponentProps<typeof ListRow>, 'onPress' | 'selection' | 'children'>;

export function SessionRow(props: RowProps & { session: VerifySession }): ReactNode {
  const { session, children, ...rowProps } = props;
  const { localizedCount, notFoundCount, errorCount } = session;
  const results = [
    { count: localizedCount, text: `${localizedCount} localized`, color: 'success' },
    { count: notFoundCount, text: `${notFoundCount} not found`, color: 'warning' },
    { count: errorCount, text: formatCount(errorCount, 'error'), color: 'danger' },
  ] as const;
  return (
    <ListRow title={session.mapName} subtitle={formatSessionSubtitle(session)} {...rowProps}>
      {children}
      <View style={styles.results}>
        {results
          .filter(({ count }) => count > 0)
          .map(({ text, color }) => (
            <Text key={color} variant="code" color={color}>
              {text}
            </Text>
          ))}
        {session.endReason !== 'completed' && <Badge label="Incomplete" color="secondary" />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  results: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
});
