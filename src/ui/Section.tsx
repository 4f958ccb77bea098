import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING, useColors } from './theme';

interface Props {
  title?: string;
  /** An explanation below the content. */
  note?: string;
  children: ReactNode;
}

/** Any content under a heading. */
export function Section({ title, note, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="secondary">
          {title}
        </Text>
      )}
      {children}
      {note !== undefined && (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      )}
    </View>
  );
}

/** A section whose children are the rows of a ruled table. */
export function RowSection({ children, ...props }: Props): ReactNode {
  return (
    <Section {...props}>
      <View>{Children.map(children, (row) => row && <RuledRow>{row}</RuledRow>)}</View>
    </Section>
  );
}

/** One row of a `RowSection`, or of a virtualized list with the same look. */
export function RuledRow({ children }: { children: ReactNode }): ReactNode {
  const { surface, rule } = useColors();
  return (
    <View style={[styles.row, { backgroundColor: surface, borderColor: rule }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  // The negative margin makes adjacent rows share one rule.
  row: { borderWidth: 1, marginTop: -1 },
});
