import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../ui/ListRow';
import { RowSection } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';

interface Props {
  title: string;
  note?: string;
  callouts: { title: string; detail: string }[];
}

/** Explains the numbered callouts of a plan. */
export function CalloutList({ callouts, ...sectionProps }: Props): ReactNode {
  const colors = useColors();
  if (callouts.length === 0) return null;
  return (
    <RowSection {...sectionProps}>
      {callouts.map(({ title, detail }, index) => (
        <ListRow
          key={index}
          title={title}
          subtitle={detail}
          leading={
            <View style={[styles.number, { backgroundColor: colors.text }]}>
              <Text variant="code" color="background">
                {index + 1}
              </Text>
            </View>
          }
        />
      ))}
    </RowSection>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 22, padding: 2, alignItems: 'center' },
});
