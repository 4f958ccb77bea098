import { UserFacingError } from '../../errors';
import { TimeSlice } from '../../TimeSlice';
import type { Toolkit } from '../../Toolkit';
import { getSession, listCheckpoints, listPathPoints, listRequests } from '../sessionStorage';
import type { SessionData } from '../VerifySession';
import { computeFigures, type ReportFigures } from './figures';
import { selectFindings, type ReportFindings } from './findings';
import { createReportPlans, type ReportPlan } from './plans';

export interface SessionReport extends Omit<SessionData, 'pathPoints'> {
  figures: ReportFigures;
  findings: ReportFindings;
  plans: ReportPlan[];
}

export async function loadReport(
  toolkit: Pick<Toolkit, 'database'>,
  sessionId: string,
  timeSlice = new TimeSlice(),
): Promise<SessionReport> {
  const session = await getSession(toolkit, sessionId);
  if (!session) throw new UserFacingError('This report has been deleted.');
  const requests = await listRequests(toolkit, sessionId, timeSlice);
  const checkpoints = await listCheckpoints(toolkit, sessionId, timeSlice);
  const pathPoints = await listPathPoints(toolkit, sessionId, timeSlice);
  const data = { session, requests, checkpoints, pathPoints };
  const findings = selectFindings(data);
  const plans = await createReportPlans(data, findings.listed, timeSlice);
  return { session, requests, checkpoints, figures: computeFigures(data), findings, plans };
}
