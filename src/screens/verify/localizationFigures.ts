import type { LocalizationState } from '../../core/sessions/VerifySession';
import type { Figure } from '../../ui/FigureGrid';

export const LOCALIZATION_FIGURES: Record<LocalizationState, Figure> = {
  idle: { label: 'Localization', value: 'Idle', tone: 'secondary' },
  requesting: { label: 'Localization', value: 'Requesting', tone: 'warning' },
  localized: { label: 'Localization', value: 'Localized', tone: 'success' },
  failed: { label: 'Localization', value: 'Failed', tone: 'danger' },
};
