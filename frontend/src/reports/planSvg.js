import { footprint, planBounds } from '@scorer/core/session/courtPlan';
import { PALETTES } from '../styles/tokens';

const { primary, onSolid, navy, onNavy } = PALETTES.light;
const CELL = 100;

const inPixels = (box) => [box.x, box.y, box.width, box.height].map((cells) => cells * CELL);

function courtSvg(court) {
  const [x, y, width, height] = inPixels(footprint(court));
  const [middleX, middleY] = [x + width / 2, y + height / 2];
  const inset = (by) => `x="${x + by}" y="${y + by}" width="${width - 2 * by}" height="${height - 2 * by}"`;
  const net = court.rotation === 0 ? `M${middleX} ${y + 25}v${height - 50}` : `M${x + 25} ${middleY}h${width - 50}`;
  return `<rect ${inset(8)} rx="16" fill="${primary}"/>
    <g fill="none" stroke="${onSolid}" stroke-width="3" opacity="0.45"><rect ${inset(25)}/><path d="${net}"/></g>
    <circle cx="${middleX}" cy="${middleY}" r="50" fill="${navy}"/>
    <text x="${middleX}" y="${middleY + 18}" fill="${onNavy}">${court.number}</text>`;
}

/** The numbered courts, cropped to the plan. */
export function planSvg(plan) {
  const [x, y, width, height] = inPixels(planBounds(plan));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}" width="${width}" height="${height}"
    font-family="sans-serif" font-size="50" font-weight="bold" text-anchor="middle">${plan.map(courtSvg).join('')}</svg>`;
}
