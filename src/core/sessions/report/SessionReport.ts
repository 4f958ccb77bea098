import { UserFacingError } from '../../errors';
import type { Toolkit } from '../../Toolkit';
import { getSession, listCheckpoints, listPathPoints, listRequests } from '../sessionStorage';
import type { Checkpoint, SessionData, VerifySession } from '../VerifySession';
import { computeFigures, type ReportFigures } from './figures';
import { selectFindings, type Findings } from './findings';
import { createReportPlans, type ReportPlan } from './plans';

export interface SessionReport {
  session: VerifySession;
  figures: ReportFigures;
  findings: Findings;
  checkpoints: Checkpoint[];
  plans: ReportPlan[];
}

export async function loadSessionData(
  toolkit: Pick<Toolkit, 'database'>,
  sessionId: string,
): Promise<SessionData> {
  const session = await getSession(toolkit, sessionId);
  if (!session) throw new UserFacingError('This report has been deleted.');
  return {
    session,
    requests: await listRequests(toolkit, sessionId),
    checkpoints: await listCheckpoints(toolkit, sessionId),
    pathPoints: await listPathPoints(toolkit, sessionId),
  };
}

export async function createReport(data: SessionData): Promise<SessionReport> {
  const { session, checkpoints } = data;
  const findings = selectFindings(data);
  const plans = await createReportPlans(data, findings.listed);
  return { session, figures: computeFigures(data), findings, checkpoints, plans };
}

export async function loadReport(
  toolkit: Pick<Toolkit, 'database'>,
  sessionId: string,
): Promise<SessionReport> {
  return createReport(await loadSessionData(toolkit, sessionId));
}
