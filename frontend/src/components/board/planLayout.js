import { footprint, planBounds } from '@scorer/core/session/courtPlan';

const GAP = 8;
const SMALLEST_CELL = 38;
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

/** Where each court's tile goes in an area: `{tiles, height}`. Without a `height`, the plan takes what it needs. */
export function layOutPlan(plan, { width, height }) {
  const bounds = planBounds(plan);
  const cellWidth = (width + GAP) / bounds.width;
  if (cellWidth < SMALLEST_CELL && !height) return asList(plan, width);
  const cellHeight = Math.min(
    TALLEST_CELL,
    height ? (height + GAP) / bounds.height : Math.min(cellWidth, 66),
    cellWidth * 1.6,
  );
  const tiles = plan.map((court) => {
    const cells = footprint(court);
    const [left, top] = [(cells.x - bounds.x) * cellWidth, (cells.y - bounds.y) * cellHeight];
    return { court, box: { left, top, width: cells.width * cellWidth - GAP, height: cells.height * cellHeight - GAP } };
  });
  return { tiles, height: bounds.height * cellHeight - GAP };
}
