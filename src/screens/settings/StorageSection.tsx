import type { ReactNode } from 'react';

import { formatBytes } from '../../core/text/format';
import { useToolkit } from '../../ui/AppRuntime';
import { QueryView } from '../../ui/data/QueryView';
import { useStoredData } from '../../ui/data/useStoredData';
import { FigureGrid } from '../../ui/FigureGrid';
import { Section } from '../../ui/Section';

export function StorageSection(): ReactNode {
  const { library, files } = useToolkit();
  const storage = useStoredData(['settings', 'storage'], () =>
    Promise.all([library.getUsedBytes(), files.getFreeBytes()]),
  );
  return (
    <Section title="Storage">
      <QueryView query={storage}>
        {([usedBytes, freeBytes]) => (
          <FigureGrid
            figures={[
              { label: 'Used', value: formatBytes(usedBytes) },
              { label: 'Free', value: formatBytes(freeBytes) },
            ]}
          />
        )}
      </QueryView>
    </Section>
  );
}
