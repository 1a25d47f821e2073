// Every colour of the app, by meaning. LOOK.md says how they are used. A tone (info, success, warning, danger) has a
// text colour of its own name, and a ground named with `Soft`.

/** The header and the playing courts are navy in both schemes, so what stands on them never changes. */
const ON_NAVY = {
  onNavy: '#FFFFFF',
  onNavyMuted: '#B6C2D4',
  navyTile: 'rgba(255, 255, 255, 0.09)',
  navyBorder: 'rgba(255, 255, 255, 0.16)',
  glow: 'rgba(37, 99, 235, 0.35)',
  glowAlt: 'rgba(124, 58, 237, 0.28)',
  leading: '#38BDF8',
  good: '#86EFAC',
  caution: '#FCD34D',
};

const SOLID = {
  primary: '#2563EB',
  onSolid: '#FFFFFF',
  sideA: '#1D4ED8',
  sideB: '#B45309',
  scrim: 'rgba(2, 6, 23, 0.6)',
};

export const PALETTES = {
  light: {
    ...ON_NAVY,
    ...SOLID,
    background: '#F8FAFC',
    surface: '#FFFFFF',
    sunken: '#F1F5F9',
    border: '#E2E8F0',
    outline: '#94A3B8',
    navy: '#0F172A',
    text: '#0F172A',
    muted: '#526177',
    info: '#1D4ED8',
    infoSoft: '#DBEAFE',
    infoLine: '#BFDBFE',
    success: '#166534',
    successSoft: '#DCFCE7',
    warning: '#92400E',
    warningSoft: '#FEF3C7',
    danger: '#B91C1C',
    dangerSoft: '#FEF2F2',
    dangerLine: '#FECACA',
  },
  dark: {
    ...ON_NAVY,
    ...SOLID,
    background: '#060B16',
    surface: '#101829',
    sunken: '#0A111F',
    border: '#25324A',
    outline: '#5B6B85',
    navy: '#18243F',
    text: '#F1F5F9',
    muted: '#A3B1C6',
    info: '#93C5FD',
    infoSoft: '#1D3668',
    infoLine: '#2B4A85',
    success: '#86EFAC',
    successSoft: '#0F3320',
    warning: '#FCD34D',
    warningSoft: '#3D2A08',
    danger: '#FCA5A5',
    dangerSoft: '#3B1216',
    dangerLine: '#7F1D1D',
  },
};

export const RADIUS = { card: 16, control: 12, pill: 999 };
export const TARGET = 48;
export const READING_WIDTH = 760;
