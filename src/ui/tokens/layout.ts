export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xxl: 24,
  screen: 20,
} as const;

export const radii = { sm: 12, md: 16, card: 20, sheet: 24, full: 999 } as const;

export const controlHeights = { small: 44, medium: 48, large: 56 } as const;

export const shadows = {
  card: '0 4px 14px rgba(74, 48, 60, 0.07)',
  floating: '0 8px 24px rgba(38, 34, 46, 0.22)',
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;
