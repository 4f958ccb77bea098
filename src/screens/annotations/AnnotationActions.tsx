import FileInput from 'lucide-react-native/icons/file-input';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { importAnnotations, refreshAnnotations } from '../../core/annotations/annotationStorage';
import type { MapTarget } from '../../core/profiles/Profile';
import { formatCount } from '../../core/text/format';
import { useToolkit } from '../../ui/AppRuntime';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { useAction } from '../../ui/data/useAction';

/** Refresh and import, with the outcome of whichever ran last. */
export function AnnotationActions({ target }: { target: MapTarget }): ReactNode {
  const toolkit = useToolkit();
  const refreshAction = useAction(async () => {
    await refreshAnnotations(toolkit, target);
    return 'Downloaded for offline use';
  });
  const importAction = useAction(async () => {
    const file = await toolkit.filePicker.pickFile();
    if (!file) return undefined;
    const { addedCount, replacedCount } = await importAnnotations(toolkit, target.map.id, file);
    const addedText = `${formatCount(addedCount, 'annotation')} added`;
    return replacedCount === 0
      ? addedText
      : `${addedText}, ${replacedCount} with the same ID replaced`;
  });
  const successText = importAction.result ?? refreshAction.result;

  return (
    <>
      <ErrorBanner error={importAction.error ?? refreshAction.error} />
      {successText !== undefined && <Banner tone="success" title={successText} />}
      <Columns>
        {target.map.annotationsUrl !== null && (
          <Button
            variant="secondary"
            label="Refresh"
            icon={RefreshCw}
            isBusy={refreshAction.isPending}
            isDisabled={importAction.isPending}
            onPress={() => {
              importAction.reset();
              refreshAction.run();
            }}
          />
        )}
        <Button
          label="Import file"
          icon={FileInput}
          isBusy={importAction.isPending}
          isDisabled={refreshAction.isPending}
          onPress={() => {
            refreshAction.reset();
            importAction.run();
          }}
        />
      </Columns>
    </>
  );
}
