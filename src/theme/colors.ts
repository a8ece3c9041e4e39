export const lightColors = {
  background: '#F6F4FC',
  surface: '#FFFFFF',
  divider: '#E4E0F2',
  text: '#1F1B3A',
  textSecondary: '#5E5A78',
  inputBorder: '#8F8AAD',
  primary: '#4F3FD0',
  onPrimary: '#FFFFFF',
  primaryTint: '#E9E5FF',
  ornament: '#B9B0F5',
  viewerFill: '#FF8A4C',
  viewer: '#B04508',
  viewerTint: '#FFEDE1',
  partnerFill: '#2BB5A8',
  partner: '#08706B',
  partnerTint: '#DDF5F2',
  energyFill: '#F5B83D',
  energy: '#7F5600',
  energyTint: '#FFF4D9',
  onFill: '#1F1B3A',
  error: '#C22F3E',
  errorTint: '#FFECEE',
  hero: '#4F3FD0',
  inverseSurface: '#2F2670',
  onInverse: '#FFFFFF',
  onInverseSecondary: '#E2DEFB',
  inverseOverlay: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(20, 17, 42, 0.6)',
  shadow: 'rgba(47, 38, 112, 0.07)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#14112A',
  surface: '#211D3F',
  divider: '#37325C',
  text: '#F3F1FC',
  textSecondary: '#B3AED1',
  primary: '#B3A9FF',
  onPrimary: '#1A1440',
  primaryTint: '#3B3378',
  ornament: '#675CBD',
  viewer: '#FFAE80',
  viewerTint: '#43291F',
  partner: '#6FDDD2',
  partnerTint: '#143B3D',
  energy: '#F7CB6E',
  energyTint: '#3A3018',
  error: '#FF8F99',
  errorTint: '#451E2E',
  scrim: 'rgba(5, 3, 16, 0.72)',
  shadow: 'rgba(0, 0, 0, 0)',
};

/** A text colour that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'viewer' | 'partner' | 'energy' | 'error';

/** A tone that identifies a participant and also has a `<tone>Fill` colour. */
export type ParticipantTone = 'viewer' | 'partner';
