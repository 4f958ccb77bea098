import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { createDiagnosticDump } from '../../core/diagnostics/createDiagnosticDump';
import { DumpFormSchema, type DumpForm } from '../../core/diagnostics/dumpForm';
import { useToolkit } from '../../ui/AppRuntime';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/data/useAction';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { SheetScreen } from '../../ui/SheetScreen';
import { FormTextField } from '../../ui/TextField';
import { DumpContents } from './DumpContents';
import { SavedDump } from './SavedDump';

export function DiagnosticsScreen(): ReactNode {
  const toolkit = useToolkit();
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(DumpFormSchema),
    defaultValues: { reason: '', ticketReference: '' },
  });
  const createAction = useAction((form: DumpForm) =>
    createDiagnosticDump(toolkit, form, sessionId),
  );

  return (
    <SheetScreen title="Diagnostic dump">
      {createAction.result ? (
        <SavedDump item={createAction.result} />
      ) : (
        <>
          <FormTextField
            control={control}
            name="reason"
            label="Reason"
            placeholder="What went wrong, and where?"
            multiline
            autoCorrect
          />
          <FormTextField
            control={control}
            name="ticketReference"
            label="Support ticket"
            placeholder="Optional"
            autoCapitalize="none"
            returnKeyType="done"
          />
          <DumpContents hasSession={sessionId !== undefined} />
          <ErrorBanner error={createAction.error} />
          <Button
            label="Create dump"
            isBusy={createAction.isPending}
            onPress={handleSubmit((form) => createAction.run(form))}
          />
          <LeaveGuard hasChanges={formState.isDirty} />
        </>
      )}
    </SheetScreen>
  );
}
