export const space = {
  hair: 2,
  xs: 4,
  snug: 6,
  sm: 8,
  roomy: 10,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { tile: 8, field: 12, card: 16, sheet: 24, round: 999 } as const;

export const size = {
  /** The least height of anything that can be tapped. */
  target: 44,
  button: 50,
  tile: 30,
  icon: 22,
  smallIcon: 18,
  /** On a tablet or in a browser, content stays a column this wide. */
  column: 560,
} as const;

export const shadow = {
  card: { boxShadow: '0 2px 8px rgba(0,0,0,0.06)' },
  raised: { boxShadow: '0 4px 24px rgba(0,0,0,0.16)' },
} as const;
