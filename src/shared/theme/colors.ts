export const LIGHT_COLORS = {
  accent: '#C8123F',
  onAccent: '#FFFFFF',
  header: '#C8123F',
  headerFill: '#00000033',
  headerTrack: '#FFFFFF4D',
  accentText: '#B80F39',
  accentTint: '#FCE9EE',
  background: '#F3F6F9',
  card: '#FFFFFF',
  inset: '#F3F6F9',
  fill: '#EAEFF4',
  segment: '#FFFFFF',
  outline: '#DDE4EB',
  textPrimary: '#1B2833',
  textSecondary: '#5A6875',
  /** Text on a `textPrimary` background. */
  textInverse: '#FFFFFF',
  positiveText: '#13733A',
  positiveTint: '#E3F5E9',
  cautionText: '#7A4A00',
  cautionTint: '#FFF3D9',
  infoText: '#245C8F',
  infoTint: '#E4EFF9',
  star: '#F0A500',
  online: '#2FBF63',
  userLocation: '#1F73D2',
  backdrop: '#0B1015',
  shadow: '#1B28332E',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  accent: '#D42A53',
  onAccent: '#FFFFFF',
  header: '#7E1631',
  headerFill: '#00000040',
  headerTrack: '#FFFFFF4D',
  accentText: '#FF8FA8',
  accentTint: '#351520',
  background: '#0B1015',
  card: '#17202A',
  inset: '#1E2934',
  fill: '#222D39',
  segment: '#364554',
  outline: '#2C3947',
  textPrimary: '#F1F4F7',
  textSecondary: '#9DAAB6',
  textInverse: '#1B2833',
  positiveText: '#63D58B',
  positiveTint: '#12301E',
  cautionText: '#FFD588',
  cautionTint: '#33270F',
  infoText: '#8EC3F2',
  infoTint: '#14293C',
  star: '#F0A500',
  online: '#2FBF63',
  userLocation: '#4C9AF0',
  backdrop: '#000000',
  shadow: '#00000080',
};

/** Illustrations and the licence plate look the same in both themes. */
export const ILLUSTRATION_COLORS = {
  crimson: '#C8123F',
  crimsonDark: '#9C0C30',
  amber: '#F5B335',
  amberLight: '#F8C965',
  amberDark: '#D9931A',
  green: '#3FA564',
  greenLight: '#5DBE7F',
  slate: '#25333F',
  slateLight: '#3E5060',
  gray: '#B9C5D1',
  grayLight: '#DDE4EB',
  blue: '#4FAEE6',
  blueLight: '#DCECF8',
  white: '#FFFFFF',
};

export type Tone = 'neutral' | 'accent' | 'positive' | 'caution' | 'info';

export const TONE_COLORS: Record<Tone, {text: ColorName; tint: ColorName}> = {
  neutral: {text: 'textPrimary', tint: 'fill'},
  accent: {text: 'accentText', tint: 'accentTint'},
  positive: {text: 'positiveText', tint: 'positiveTint'},
  caution: {text: 'cautionText', tint: 'cautionTint'},
  info: {text: 'infoText', tint: 'infoTint'},
};
