import type { ReactNode } from 'react';

import { MIN_FREE_BYTES_TO_START } from '../../core/recording/limits';
import type { RecordSnapshot } from '../../core/recording/RecordSession';
import { formatBytes } from '../../core/text/format';
import { useToolkit } from '../../ui/AppRuntime';
import { createStorageFigure } from '../../ui/camera/storageFigure';
import { useArSessionState } from '../../ui/camera/useArSessionState';
import { useStoredData } from '../../ui/data/useStoredData';
import { FigureGrid, type Figure } from '../../ui/FigureGrid';

export function IdleRecordFigures(): ReactNode {
  const { files } = useToolkit();
  const arState = useArSessionState();
  const { data: freeBytes } = useStoredData(['freeBytes'], () => files.getFreeBytes());
  if (arState.status !== 'running' || freeBytes === undefined) return null;
  const figures: Figure[] = [
    { label: 'Camera', value: `${arState.format.width} × ${arState.format.height}` },
    {
      label: 'Free storage',
      value: formatBytes(freeBytes),
      tone: freeBytes < MIN_FREE_BYTES_TO_START ? 'danger' : undefined,
    },
  ];
  return <FigureGrid figures={figures} />;
}

export function LiveRecordFigures({ snapshot }: { snapshot: RecordSnapshot }): ReactNode {
  const { frameCount, imagesPerSecond, droppedImageCount, sizeBytes, remainingMinutes } = snapshot;
  const figures: Figure[] = [
    { label: 'Frames', value: `${frameCount}` },
    { label: 'Image rate', value: `${Math.round(imagesPerSecond)} fps` },
    {
      label: 'Dropped',
      value: `${droppedImageCount}`,
      tone: droppedImageCount > 0 ? 'warning' : undefined,
    },
    { label: 'File size', value: formatBytes(sizeBytes) },
    createStorageFigure(remainingMinutes),
  ];
  return <FigureGrid figures={figures} columnCount={3} />;
}
