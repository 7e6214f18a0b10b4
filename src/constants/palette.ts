const shared = {
  accent: '#D21F26',
  onAccent: '#FFFFFF',
  /** Behind and over pictures, where the system's scheme does not apply. */
  stage: '#000000',
  scrim: 'rgba(0,0,0,0.62)',
  onScrim: '#FFFFFF',
  thumb: '#FFFFFF',
  /** The track of a switch that is off. */
  off: '#8E8E93',
};

const light = {
  ...shared,
  page: '#FFFFFF',
  card: '#F2F2F7',
  track: '#E5E5EA',
  raised: '#FFFFFF',
  text: '#000000',
  quiet: '#636366',
  accentText: '#D21F26',
  success: '#1B7A36',
  warning: '#A34F00',
};

export type Palette = typeof light;

const dark: Palette = {
  ...shared,
  page: '#000000',
  card: '#1C1C1E',
  track: '#2C2C2E',
  raised: '#48484A',
  text: '#FFFFFF',
  quiet: '#AEAEB2',
  accentText: '#FF6063',
  success: '#30D158',
  warning: '#FF9230',
};

export const palettes = { light, dark };
