import escapeHtml from 'escape-html';

import { drawPlan, PLAN_FONT_SIZE_PX } from '../../plan/drawPlan';
import { LEGEND_SYMBOL_SIZE_PX, listLegendEntries } from '../../plan/legend';
import type { Plan } from '../../plan/Plan';
import { PLAN_STYLES, type PlanColor, type PlanShape } from '../../plan/planStyles';

/** Near its displayed size on a phone and in one column of a printed page. */
const PLAN_SIZE = { width: 360, height: 340 };

/** A `figure` element with the drawing, its legend and `caption`. */
export function renderPlanHtml(plan: Plan, caption: string): string {
  const { shapes, labels } = drawPlan(plan, PLAN_SIZE);
  const texts = labels.map(
    ({ text, x, y, color }) =>
      `<text x="${x}" y="${y}" style="fill:${formatColor(color)}">${escapeHtml(text)}</text>`,
  );
  const symbolSize = `width="${LEGEND_SYMBOL_SIZE_PX}" height="${LEGEND_SYMBOL_SIZE_PX}"`;
  const legendItems = listLegendEntries(plan).map(
    ({ label, shape }) =>
      `<li><svg ${symbolSize} aria-hidden="true">${renderShape(shape)}</svg>${escapeHtml(label)}</li>`,
  );
  return `<figure>
<svg class="plan" role="img" aria-label="Plan of the walk" viewBox="0 0 ${PLAN_SIZE.width} ${PLAN_SIZE.height}">
${shapes.map(renderShape).join('\n')}
<g font-size="${PLAN_FONT_SIZE_PX}" text-anchor="middle">${texts.join('')}</g>
</svg>
<ul class="legend">${legendItems.join('')}</ul>
<figcaption class="note">${escapeHtml(caption)}</figcaption>
</figure>`;
}

function renderShape({ role, pathData }: PlanShape): string {
  const { fill, stroke, strokeWidth = 0 } = PLAN_STYLES[role];
  const style = `fill:${formatColor(fill)};stroke:${formatColor(stroke)};stroke-width:${strokeWidth}`;
  return `<path style="${style}" d="${pathData}"/>`;
}

function formatColor(color: PlanColor | undefined): string {
  return color ? `var(--${color})` : 'none';
}
