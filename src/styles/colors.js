// Every Material 3 role, then Dialglow's own.

export const lightColors = {
  primary: '#8A4B00',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFDDB0',
  onPrimaryContainer: '#2C1600',
  secondary: '#705A41',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#FFDDB0',
  onSecondaryContainer: '#2C1600',
  tertiary: '#3C4380',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#E3E5F8',
  onTertiaryContainer: '#20254A',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE0DC',
  onErrorContainer: '#5C120D',
  background: '#FBF8F3',
  onBackground: '#1D1B20',
  surface: '#FFFFFF',
  onSurface: '#1D1B20',
  surfaceVariant: '#EFE9DF',
  onSurfaceVariant: '#5F5B66',
  surfaceDisabled: 'rgba(29, 27, 32, 0.1)',
  onSurfaceDisabled: 'rgba(29, 27, 32, 0.42)',
  outline: '#857F78',
  outlineVariant: '#E2DCD2',
  inverseSurface: '#20254A',
  inverseOnSurface: '#FBF8F3',
  inversePrimary: '#FFB454',
  shadow: '#000000',
  scrim: '#000000',
  backdrop: 'rgba(17, 18, 27, 0.5)',
  elevation: {
    level0: 'transparent',
    level1: '#FFFFFF',
    level2: '#FFFFFF',
    level3: '#FFFFFF',
    level4: '#FBF8F3',
    level5: '#F6F1E8'
  },

  header: '#20254A',
  onHeader: '#FFFFFF',
  onHeaderQuiet: '#D0D2E4',
  onAir: '#C62828',
  onOnAir: '#FFFFFF',
  success: '#2E6B34',
  successContainer: '#DDEFD9',
  onSuccessContainer: '#123A17'
}

export const darkColors = {
  primary: '#FFB454',
  onPrimary: '#3D2200',
  primaryContainer: '#553610',
  onPrimaryContainer: '#FFEBD1',
  secondary: '#DFC2A2',
  onSecondary: '#3F2D17',
  secondaryContainer: '#553610',
  onSecondaryContainer: '#FFEBD1',
  tertiary: '#BCC2F5',
  onTertiary: '#20254A',
  tertiaryContainer: '#272C54',
  onTertiaryContainer: '#E3E5F8',
  error: '#FFB4AB',
  onError: '#5C120D',
  errorContainer: '#55201F',
  onErrorContainer: '#FFDAD6',
  background: '#11121B',
  onBackground: '#ECE7DF',
  surface: '#1A1C29',
  onSurface: '#ECE7DF',
  surfaceVariant: '#262939',
  onSurfaceVariant: '#A7A5B3',
  surfaceDisabled: 'rgba(236, 231, 223, 0.1)',
  onSurfaceDisabled: 'rgba(236, 231, 223, 0.42)',
  outline: '#8A8998',
  outlineVariant: '#2A2D3E',
  // Not truly inverse: a pale toast would dazzle in a dark room.
  inverseSurface: '#393E5C',
  inverseOnSurface: '#FBF8F3',
  inversePrimary: '#FFB454',
  shadow: '#000000',
  scrim: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  elevation: {
    level0: 'transparent',
    level1: '#1A1C29',
    level2: '#1E202F',
    level3: '#212434',
    level4: '#242737',
    level5: '#262939'
  },

  header: '#171A33',
  onHeader: '#FFFFFF',
  onHeaderQuiet: '#D0D2E4',
  onAir: '#C62828',
  onOnAir: '#FFFFFF',
  success: '#9AD49B',
  successContainer: '#1E3B25',
  onSuccessContainer: '#CFEBCB'
}

const TINTS = ['#6B3FA0', '#1F6F78', '#A23B52', '#35569E', '#3B7341', '#8F4A16', '#48506A']

// A ground for white text that is always the same for one name.
export function tintFor(name) {
  const sum = [...name].reduce((total, letter) => (total * 31 + letter.codePointAt(0)) % 9973, 0)
  return TINTS[sum % TINTS.length]
}
