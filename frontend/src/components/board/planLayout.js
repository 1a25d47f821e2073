import { footprint, planBounds } from '@scorer/core/session/courtPlan';

const GAP = 8;
const NARROWEST_CELL = 38;
/** From this width on, as on a small tablet held upright, any plan keeps its shape. */
const WIDTH_FOR_ANY_PLAN = 500;
/** Two of these hold a court's number and two scores of 18 px. */
const SHORTEST_CELL = 36;
const TALLEST_CELL = 110;
const LIST_ROW = 104;

/** Too narrow for the hall's own shape: two or more columns, in number order. */
function asList(plan, width) {
  const columns = Math.max(2, Math.floor(width / 170));
  const cell = (width + GAP) / columns;
  const tiles = [...plan]
    .sort((a, b) => a.number - b.number)
    .map((court, index) => {
      const [left, top] = [(index % columns) * cell, Math.floor(index / columns) * LIST_ROW];
      return { court, box: { left, top, width: cell - GAP, height: LIST_ROW - GAP } };
    });
  return { tiles, height: Math.ceil(plan.length / columns) * LIST_ROW - GAP };
}

/** The height below which the plan's tiles could not be read. */
export const smallestPlanHeight = (plan) => planBounds(plan).height * SHORTEST_CELL - GAP;

/** Where each court's tile goes in an area: `{tiles, height}`. Without a `height`, the plan takes what it needs. */
export function layOutPlan(plan, { width, height }) {
  const bounds = planBounds(plan);
  const cellWidth = (width + GAP) / bounds.width;
  if (cellWidth < NARROWEST_CELL && width < WIDTH_FOR_ANY_PLAN && !height) return asList(plan, width);
  const offeredHeight = height ? (height + GAP) / bounds.height : Math.min(cellWidth, 66);
  const cellHeight = Math.max(SHORTEST_CELL, Math.min(TALLEST_CELL, offeredHeight, cellWidth * 1.6));
  const tiles = plan.map((court) => {
    const cells = footprint(court);
    const [left, top] = [(cells.x - bounds.x) * cellWidth, (cells.y - bounds.y) * cellHeight];
    return { court, box: { left, top, width: cells.width * cellWidth - GAP, height: cells.height * cellHeight - GAP } };
  });
  return { tiles, height: bounds.height * cellHeight - GAP };
}
