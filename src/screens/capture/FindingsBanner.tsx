import type { ReactNode } from 'react';

import { formatCount } from '../../core/text/format';
import { Banner } from '../../ui/Banner';

export function formatFindingCount(findingCount: number): string {
  return `${formatCount(findingCount, 'finding')} to check`;
}

/** Tells the operator whether anything remains to be done on site. */
export function FindingsBanner({ findingCount }: { findingCount: number }): ReactNode {
  return findingCount === 0 ? (
    <Banner
      tone="success"
      title="No findings"
      message="Check that the plan covers the whole site."
    />
  ) : (
    <Banner
      tone="warning"
      title={formatFindingCount(findingCount)}
      message="If they matter for your map, capture again while on site."
    />
  );
}
