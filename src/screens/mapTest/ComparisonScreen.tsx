import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { loadComparison, TEST_NAMES, type Comparison } from '../../core/mapTest/comparison';
import type { VerifySession } from '../../core/sessions/VerifySession';
import { formatDateTime } from '../../core/text/format';
import { useToolkit } from '../../ui/AppRuntime';
import { Banner } from '../../ui/Banner';
import { Columns } from '../../ui/Columns';
import { QueryView } from '../../ui/data/QueryView';
import { useImmutableData } from '../../ui/data/useImmutableData';
import { PlanLegend } from '../../ui/plan/PlanLegend';
import { PlanView } from '../../ui/plan/PlanView';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { CalloutList } from '../sessions/CalloutList';
import { getProviderLabel } from '../sessions/describeSession';
import { VerdictPanel } from '../sessions/VerdictPanel';
import { ComparisonTables } from './ComparisonTables';

const PLAN_HEIGHT = 220;

export function ComparisonScreen(): ReactNode {
  const { sessionIdA, sessionIdB } = useLocalSearchParams<{
    sessionIdA: string;
    sessionIdB: string;
  }>();
  const toolkit = useToolkit();
  const query = useImmutableData(['comparison', sessionIdA, sessionIdB], () =>
    loadComparison(toolkit, sessionIdA, sessionIdB),
  );
  return (
    <Screen title="Comparison">
      <QueryView query={query}>{(comparison) => <ComparisonContent {...comparison} />}</QueryView>
    </Screen>
  );
}

function ComparisonContent(comparison: Comparison): ReactNode {
  const { reports, plans, verdict, caveats, listedChanges, changeCount } = comparison;
  const unlistedNote = `These are the longest ${listedChanges.length} of ${changeCount}. The plans mark all.`;
  return (
    <>
      <VerdictPanel verdict={verdict} subject={`Tests of “${reports[0].session.sourceItemName}”`} />
      {caveats.map((caveat) => (
        <Banner key={caveat.title} {...caveat} />
      ))}
      <Section>
        <Columns>
          {TEST_NAMES.map((name, index) => (
            <TestHeading key={name} name={name} session={reports[index].session} />
          ))}
        </Columns>
        <Columns>
          {TEST_NAMES.map((name, index) => (
            <PlanView
              key={name}
              plan={plans[index]}
              height={PLAN_HEIGHT}
              accessibilityLabel={`Plan of test ${name}`}
            />
          ))}
        </Columns>
        <PlanLegend plan={{ paths: [], markers: plans.flatMap((plan) => plan.markers) }} />
      </Section>
      <CalloutList
        title="Where the result changed"
        callouts={listedChanges}
        note={listedChanges.length < changeCount ? unlistedNote : undefined}
      />
      <ComparisonTables reports={reports} />
    </>
  );
}

function TestHeading({ name, session }: { name: string; session: VerifySession }): ReactNode {
  return (
    <View accessible>
      <Text variant="strong">
        {name}: {session.mapName}
      </Text>
      <Text variant="caption" color="secondary">
        {[getProviderLabel(session), session.mapId, formatDateTime(session.startedAt)].join('\n')}
      </Text>
    </View>
  );
}
