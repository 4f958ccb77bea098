import type { CaptureQuality } from '../../core/capture/CaptureStats';
import type { Figure } from '../../ui/FigureGrid';

export const QUALITY_FIGURES: Record<CaptureQuality, Figure> = {
  good: { label: 'Quality', value: 'Good', tone: 'success' },
  fair: { label: 'Quality', value: 'Fair', tone: 'warning' },
  poor: { label: 'Quality', value: 'Poor', tone: 'danger' },
};

export function formatArea(areaM2: number): string {
  return `${Math.round(areaM2)} m²`;
}

/** Floors are counted from the one on which the capture started. */
export function formatFloor(floorIndex: number): string {
  if (floorIndex === 0) return 'Start floor';
  return `Floor ${floorIndex > 0 ? '+' : '−'}${Math.abs(floorIndex)}`;
}
