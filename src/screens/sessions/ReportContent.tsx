import type { ReactNode } from 'react';

import type { SessionReport } from '../../core/sessions/report/SessionReport';
import {
  describeKeyFigures,
  describePlan,
  describeUnlistedFindings,
  listDetailTables,
} from '../../core/sessions/report/tables';
import { describeVerdict, listCaveats } from '../../core/sessions/report/verdict';
import { Banner } from '../../ui/Banner';
import { FigureGrid } from '../../ui/FigureGrid';
import { PlanLegend } from '../../ui/plan/PlanLegend';
import { PlanView } from '../../ui/plan/PlanView';
import { RowSection, Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { CalloutList } from './CalloutList';
import { formatSessionSubtitle, getProviderLabel } from './describeSession';
import { VerdictPanel } from './VerdictPanel';

const PLAN_HEIGHT = 280;

export function ReportContent({ report }: { report: SessionReport }): ReactNode {
  const { session } = report;
  const keyFigures = describeKeyFigures(report);
  return (
    <>
      <VerdictPanel
        verdict={describeVerdict(report)}
        subject={`${session.mapName} · ${formatSessionSubtitle(session)}`}
      />
      {listCaveats(session).map((caveat) => (
        <Banner key={caveat.title} {...caveat} />
      ))}
      {report.plans.map((reportPlan, index) => (
        <Section key={index} title="Plan" note={describePlan(report, reportPlan)}>
          <PlanView
            plan={reportPlan.plan}
            height={PLAN_HEIGHT}
            accessibilityLabel="Plan of the walk"
          />
          <PlanLegend plan={reportPlan.plan} />
        </Section>
      ))}
      <CalloutList
        title="Where it fails"
        callouts={report.findings.listed}
        note={describeUnlistedFindings(report)}
      />
      <Section title={keyFigures.title} note={keyFigures.note}>
        <FigureGrid figures={keyFigures.rows} />
      </Section>
      {listDetailTables(report, getProviderLabel(session)).map(({ title, rows, note }) => (
        <RowSection key={title} title={title} note={note}>
          {rows.map((row, index) => (
            <ValueRow key={index} {...row} />
          ))}
        </RowSection>
      ))}
    </>
  );
}
