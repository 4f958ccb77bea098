import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  UNAUTHORIZED_MESSAGE,
  type ServiceConnection,
} from '../../core/localization/LocalizationService';
import {
  findConnectionTest,
  isSameConnection,
  storeConnectionTest,
  testConnection,
  type ConnectionTest,
} from '../../core/profiles/connectionTest';
import { CONNECTION_FIELD_NAMES, parseConnection } from '../../core/profiles/profileSchema';
import { formatDateTime } from '../../core/text/format';
import { useToolkit } from '../../ui/AppRuntime';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/data/useAction';
import { Section } from '../../ui/Section';
import type { ProfileFormState } from './profileFormValues';

interface Props {
  form: ProfileFormState;
  /** Newest first. */
  tests: ConnectionTest[];
  onTest: (test: ConnectionTest) => void;
}

/** Shows a result or an error only while the form holds the values that produced it. */
export function ConnectionTestPanel({ form, tests, onTest }: Props): ReactNode {
  const toolkit = useToolkit();
  const values = useWatch({ control: form.control });
  const connection = parseConnection(values);
  const [attemptedConnection, setAttemptedConnection] = useState<ServiceConnection | null>(null);

  const testAction = useAction(async (testedConnection: ServiceConnection) => {
    setAttemptedConnection(testedConnection);
    const test = await testConnection(toolkit, testedConnection);
    if (values.id !== undefined) await storeConnectionTest(toolkit, values.id, test);
    return test;
  }, onTest);

  /** Marks the fields as touched too, so that each error clears while the user corrects it. */
  function showFieldErrors(): void {
    for (const name of CONNECTION_FIELD_NAMES) {
      form.setValue(name, form.getValues(name), { shouldTouch: true, shouldValidate: true });
    }
  }

  const isAttemptCurrent =
    connection !== null &&
    attemptedConnection !== null &&
    isSameConnection(connection, attemptedConnection);
  return (
    <Section>
      {isAttemptCurrent && testAction.error ? (
        <ErrorBanner error={testAction.error} />
      ) : (
        <TestResultBanner test={connection && findConnectionTest(tests, connection)} />
      )}
      <Button
        variant="secondary"
        label="Test connection"
        icon={PlugZap}
        isBusy={testAction.isPending}
        onPress={() => (connection ? testAction.run(connection) : showFieldErrors())}
      />
    </Section>
  );
}

function TestResultBanner({ test }: { test: ConnectionTest | null }): ReactNode {
  if (!test) {
    return <Banner tone="primary" title="Not tested" message="Verify needs a successful test." />;
  }
  const message = `Last tested ${formatDateTime(test.testedAt)}`;
  if (test.result === 'ok') return <Banner tone="success" title="OK" message={message} />;
  return <Banner tone="danger" title={UNAUTHORIZED_MESSAGE} message={message} />;
}
