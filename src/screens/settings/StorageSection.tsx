import type { ReactNode } from 'react';

import { MIN_FREE_BYTES_TO_START } from '../../core/recording/limits';
import { formatBytes } from '../../core/text/format';
import { useToolkit } from '../../ui/AppRuntime';
import { QueryView } from '../../ui/data/QueryView';
import { useStoredData } from '../../ui/data/useStoredData';
import { FigureGrid } from '../../ui/FigureGrid';
import { Section } from '../../ui/Section';

export function StorageSection(): ReactNode {
  const { library, files } = useToolkit();
  const query = useStoredData(['settings', 'storage'], () =>
    Promise.all([library.getUsedBytes(), files.getFreeBytes()]),
  );
  return (
    <Section
      title="Storage"
      note={`Recording needs ${MIN_FREE_BYTES_TO_START / 1e6} MB free to start.`}
    >
      <QueryView query={query}>
        {([usedBytes, freeBytes]) => (
          <FigureGrid
            figures={[
              { label: 'Used', value: formatBytes(usedBytes) },
              {
                label: 'Free',
                value: formatBytes(freeBytes),
                tone: freeBytes < MIN_FREE_BYTES_TO_START ? 'danger' : undefined,
              },
            ]}
          />
        )}
      </QueryView>
    </Section>
  );
}
