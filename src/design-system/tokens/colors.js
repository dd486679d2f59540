// A tone is a colour name that also has a container colour: primary, success, warning, danger,
// info or neutral.

const sharedColors = {
  gradientStart: '#6B3DEB',
  gradientEnd: '#3F1CA8',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#E9E2FF',
  gradientBorder: 'rgba(255, 255, 255, 0.2)',
};

export const lightColors = {
  ...sharedColors,
  background: '#F8F7FC',
  surface: '#FFFFFF',
  textPrimary: '#14111F',
  textSecondary: '#4A475C',
  textTertiary: '#6B6880',
  border: '#E6E2F2',
  inputBorder: '#8A86A0',
  primary: '#5B2FD6',
  primaryContainer: '#EEE9FC',
  onPrimary: '#FFFFFF',
  success: '#15703A',
  successContainer: '#E6F6EC',
  warning: '#9A4A06',
  warningContainer: '#FEF3DF',
  danger: '#B42318',
  dangerContainer: '#FDECEA',
  info: '#0B6680',
  infoContainer: '#E3F5FA',
  neutral: '#4A475C',
  neutralContainer: '#EFEDF5',
  pressed: 'rgba(20, 17, 31, 0.1)',
};

export const darkColors = {
  ...sharedColors,
  background: '#0F0C17',
  surface: '#181423',
  textPrimary: '#F4F2FA',
  textSecondary: '#BDB8CF',
  textTertiary: '#9792AC',
  border: '#2B2640',
  inputBorder: '#6F6A87',
  primary: '#B39DFF',
  primaryContainer: '#2B2248',
  onPrimary: '#1A1033',
  success: '#5FDB8F',
  successContainer: '#15301F',
  warning: '#FBBF4D',
  warningContainer: '#382A10',
  danger: '#FF9187',
  dangerContainer: '#3D1B1B',
  info: '#5CD0EE',
  infoContainer: '#11303A',
  neutral: '#BDB8CF',
  neutralContainer: '#262136',
  pressed: 'rgba(244, 242, 250, 0.12)',
};

/** Each is also a tone: a white mark on the vendor's colour, in both themes. */
export const vendorColors = {
  google: '#EA4335',
  hubspot: '#FF5C35',
  linkedin: '#0A66C2',
  meta: '#0866FF',
  microsoft: '#0078D4',
  pipedrive: '#017737',
  salesforce: '#0D9DDA',
};
