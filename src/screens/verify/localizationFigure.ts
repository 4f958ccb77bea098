import type { LocalizationState } from '../../core/sessions/VerifySession';
import { formatDuration } from '../../core/text/format';
import type { VerifySnapshot } from '../../core/verify/VerifySnapshot';
import type { Figure } from '../../ui/FigureGrid';

const LOCALIZATION_FIGURES: Record<LocalizationState, Figure> = {
  idle: { label: 'Localization', value: 'Idle', tone: 'secondary' },
  requesting: { label: 'Localization', value: 'Requesting', tone: 'warning' },
  localized: { label: 'Localization', value: 'Localized', tone: 'success' },
  failed: { label: 'Localization', value: 'Failed', tone: 'danger' },
};

/** The localization state, followed by the age of the last fix if there is one. */
export function createLocalizationFigure({ localizationState, fixAgeS }: VerifySnapshot): Figure {
  const figure = LOCALIZATION_FIGURES[localizationState];
  if (fixAgeS === null) return figure;
  const fixAge = fixAgeS < 60 ? `${fixAgeS} s` : formatDuration(fixAgeS);
  return { ...figure, value: `${figure.value} · ${fixAge}` };
}
