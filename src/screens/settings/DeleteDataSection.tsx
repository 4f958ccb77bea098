import { useQuery } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { useToolkit } from '../../ui/AppRuntime';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { DeleteDataDialog } from './DeleteDataDialog';

const POLL_INTERVAL_MS = 1000;

export function DeleteDataSection(): ReactNode {
  const { logger } = useToolkit();
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleted'>('idle');
  const { data: isServerDeletionPending } = useQuery({
    queryKey: ['settings', 'serverDeletion'],
    queryFn: () => logger.isServerDeletionPending(),
    refetchInterval: (query) => (query.state.data ? POLL_INTERVAL_MS : false),
  });
  return (
    <Section title="Your data">
      {step === 'deleted' && (
        <Banner tone="success" title="Your data was deleted from this phone" />
      )}
      {isServerDeletionPending && (
        <Banner
          tone="primary"
          title="Uploaded logs aren’t deleted yet"
          message="The app keeps asking the log server while it is open and online. Keep it installed until this message is gone."
        />
      )}
      <Button
        variant="danger"
        label="Delete all my data"
        icon={Trash2}
        onPress={() => setStep('confirming')}
      />
      {step === 'confirming' && (
        <DeleteDataDialog onCancel={() => setStep('idle')} onDeleted={() => setStep('deleted')} />
      )}
    </Section>
  );
}
