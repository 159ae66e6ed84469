// Colours, spacing, radii and type. LOOK.md says how they are used.
const LIGHT = {
  page: '#FDFBFD',
  card: '#FFFFFF',
  inset: '#F5F5F5',
  raised: '#FFFFFF',
  border: 'rgba(0, 0, 0, 0.08)',
  outline: '#7C8AA0',
  track: '#E9E6F0',
  text: '#1E293B',
  muted: '#475569',
  faint: '#94A3B8',
  violet: '#8B5CF6',
  accent: '#7C3AED',
  tint: '#F3EEFE',
  tintBorder: '#DDD2FC',
  good: '#047857',
  goodTint: '#E3F6EF',
  progress: '#10B981',
  caution: '#92400E',
  cautionLine: '#D97706',
  cautionTint: '#FEF3DC',
  bad: '#B91C1C',
  badTint: '#FBEAEA',
  fill: '#7C3AED',
  dangerFill: '#B91C1C',
  onFill: '#FFFFFF',
  scrim: 'rgba(15, 7, 26, 0.5)',
};

const DARK = {
  ...LIGHT,
  page: '#0F071A',
  card: '#1A1A2E',
  inset: '#16213E',
  raised: '#2E2657',
  border: 'rgba(255, 255, 255, 0.14)',
  outline: '#6B7A92',
  track: '#33334D',
  text: '#F1F5F9',
  muted: '#A1AFC4',
  faint: '#6B7A92',
  accent: '#A78BFA',
  tint: '#271F47',
  tintBorder: '#43357A',
  good: '#34D399',
  goodTint: '#17343A',
  caution: '#FBBF24',
  cautionLine: '#FBBF24',
  cautionTint: '#382E22',
  bad: '#F87171',
  badTint: '#3A2033',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light: LIGHT, dark: DARK };

export const SPACE = { xs: 4, sm: 8, mid: 12, md: 16, lg: 24 };
export const RADIUS = { small: 10, control: 16, card: 24, sheet: 32, round: 999 };
export const TOUCH_SIZE = 44;
export const MAX_PAGE_WIDTH = 600;
export const BOTTOM_BAR_HEIGHT = 64;

/** The style of anything that spans the page, inside its margins. */
export const PAGE_COLUMN = {
  width: '100%',
  maxWidth: MAX_PAGE_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACE.md,
};

export const SHADOW = {
  card: { boxShadow: '0 2px 8px rgba(139, 92, 246, 0.06)' },
  floating: { boxShadow: '0 4px 16px rgba(139, 92, 246, 0.18)' },
};

/** The opacity of a figure that belongs to an earlier plan, while the new one is worked out. */
export const STALE_OPACITY = 0.3;

export const SPRING = { damping: 26, stiffness: 320, mass: 1 };
/** For things that must not pass their mark: a thumb, a bar, a sheet. */
export const FIRM_SPRING = { ...SPRING, overshootClamping: true };

export const FONTS = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };

/** `maxScale` caps the user's text size where the text is large already, or its room is fixed. */
export const TYPE = {
  hero: { size: 40, line: 48, font: FONTS.bold, maxScale: 1.2 },
  display: { size: 28, line: 34, font: FONTS.bold, maxScale: 1.5 },
  title: { size: 22, line: 28, font: FONTS.bold, maxScale: 1.5 },
  lead: { size: 16, line: 22, font: FONTS.semibold, maxScale: 1.25 },
  heading: { size: 18, line: 24, font: FONTS.semibold, maxScale: 2 },
  strong: { size: 16, line: 22, font: FONTS.semibold, maxScale: 2 },
  body: { size: 16, line: 22, font: FONTS.regular, maxScale: 2 },
  label: { size: 14, line: 20, font: FONTS.semibold, maxScale: 2 },
  small: { size: 14, line: 20, font: FONTS.regular, maxScale: 2 },
  tag: { size: 12, line: 16, font: FONTS.semibold, maxScale: 2 },
  caption: { size: 12, line: 16, font: FONTS.regular, maxScale: 2 },
  tab: { size: 11, line: 14, font: FONTS.semibold, maxScale: 1 },
};

/** The split of the total by account type, in both themes. */
export const SPLIT_COLORS = {
  pretax: '#7C3AED',
  roth: '#B79DFB',
  hsa: '#10B981',
  brokerage: '#38BDF8',
  cash: '#F59E0B',
  other: '#94A3B8',
};
