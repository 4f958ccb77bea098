import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { shareReportAsCsv, shareReportAsHtml } from '../../core/sessions/export/shareReport';
import { loadReport, type SessionReport } from '../../core/sessions/report/SessionReport';
import { useToolkit } from '../../ui/AppRuntime';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { QueryView } from '../../ui/data/QueryView';
import { useAction } from '../../ui/data/useAction';
import { useImmutableData } from '../../ui/data/useImmutableData';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { LIGHT_COLORS } from '../../ui/theme';
import { DeleteReportDialog } from './DeleteReportDialog';
import { getProviderLabel } from './describeSession';
import { ReportContent } from './ReportContent';

export function ReportScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const toolkit = useToolkit();
  const query = useImmutableData(['report', sessionId], () => loadReport(toolkit, sessionId));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const report = query.data;
  return (
    <Screen
      title="Report"
      headerRight={
        report && (
          <IconButton
            label="Delete report"
            icon={Trash2}
            color="onHeader"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={report && <ShareButtons report={report} />}
    >
      <QueryView query={query}>{(data) => <ReportContent report={data} />}</QueryView>
      {report && isConfirmingDeletion && (
        <DeleteReportDialog
          session={report.session}
          onDeleted={router.back}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

function ShareButtons({ report }: { report: SessionReport }): ReactNode {
  const toolkit = useToolkit();
  const shareCsv = useAction(() => shareReportAsCsv(toolkit, report));
  const shareHtml = useAction(() =>
    shareReportAsHtml(toolkit, report, {
      appName: toolkit.appInfo.name,
      providerLabel: getProviderLabel(report.session),
      colors: LIGHT_COLORS,
    }),
  );
  return (
    <>
      <ErrorBanner error={shareHtml.error ?? shareCsv.error} />
      <Columns>
        <Button
          variant="secondary"
          label="Share CSV"
          icon={Table}
          isBusy={shareCsv.isPending}
          isDisabled={shareHtml.isPending}
          onPress={shareCsv.run}
        />
        <Button
          label="Share HTML"
          icon={Share}
          isBusy={shareHtml.isPending}
          isDisabled={shareCsv.isPending}
          onPress={shareHtml.run}
        />
      </Columns>
    </>
  );
}
