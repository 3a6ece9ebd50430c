export const colors = {
  background: '#FFF9F7',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F0EE',
  border: '#E7E1E0',
  /** The outline of an unselected control, at a contrast of 3:1 with the surface. */
  controlBorder: '#938D9B',
  text: '#26222E',
  textSecondary: '#6A6474',
  textInverse: '#FFFFFF',
  brand: '#4A3F8F',
  brandLight: '#A79FDB',
  brandTint: '#CDC8E8',
  brandBackground: '#ECEAF7',
  danger: '#B3261E',
  dangerBackground: '#FCE8E6',
  scrim: 'rgba(38, 34, 46, 0.45)',
  transparent: 'transparent',
} as const;
