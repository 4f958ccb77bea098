import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEST_NAMES, type Comparison } from '../../core/mapTest/comparison';
import {
  describeConsistency,
  describeKeyFigures,
  describeRequests,
} from '../../core/sessions/report/tables';
import { RowSection } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

/** The figures of both reports, in one column each. */
export function ComparisonTables({ reports }: Pick<Comparison, 'reports'>): ReactNode {
  return [describeRequests, describeKeyFigures, describeConsistency].map((describeTable) => {
    const [tableA, tableB] = reports.map(describeTable);
    return (
      <RowSection key={tableA.title}>
        <HeaderRow title={tableA.title} />
        {tableA.rows.map(({ label, value }, index) => (
          <ValuePairRow key={label} label={label} values={[value, tableB.rows[index].value]} />
        ))}
      </RowSection>
    );
  });
}

function HeaderRow({ title }: { title: string }): ReactNode {
  return (
    <View accessible role="heading" aria-label={title} style={styles.row}>
      <Text variant="label" color="secondary" style={styles.label}>
        {title}
      </Text>
      {TEST_NAMES.map((name) => (
        <Text key={name} variant="control" style={styles.value}>
          {name}
        </Text>
      ))}
    </View>
  );
}

function ValuePairRow({ label, values }: { label: string; values: string[] }): ReactNode {
  return (
    <View accessible aria-label={`${label}: A ${values[0]}, B ${values[1]}`} style={styles.row}>
      <Text variant="caption" color="secondary" style={styles.label}>
        {label}
      </Text>
      {values.map((value, index) => (
        <Text key={index} variant="code" style={styles.value}>
          {value}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flex: 2 },
  value: { flex: 1, textAlign: 'right' },
});
