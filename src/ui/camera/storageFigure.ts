import { MAX_DURATION_S } from '../../core/recording/limits';
import type { Figure } from '../FigureGrid';

const LOW_STORAGE_MINUTES = 3;

export function isStorageLow(remainingMinutes: number | null): boolean {
  return remainingMinutes !== null && remainingMinutes < LOW_STORAGE_MINUTES;
}

export function createStorageFigure(remainingMinutes: number | null): Figure {
  const label = 'Storage left';
  const maxMinutes = MAX_DURATION_S / 60;
  if (remainingMinutes === null) return { label, value: '–' };
  if (remainingMinutes > maxMinutes) return { label, value: `${maxMinutes}+ min` };
  const tone = isStorageLow(remainingMinutes) ? 'warning' : undefined;
  return { label, value: `${remainingMinutes} min`, tone };
}
