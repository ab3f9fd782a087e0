import { mapValues } from 'es-toolkit'
import { Platform } from 'react-native'

const BROWSER_FALLBACKS =
  '"Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji", system-ui, sans-serif'

// Each weight is a file of its own. Android would look for another file if it were given a weight,
// and a browser must be told what to use for emoji and Japanese, which these files lack.
const face = (file, fontWeight) =>
  Platform.select({
    android: { fontFamily: file },
    web: { fontFamily: `${file}, ${BROWSER_FALLBACKS}`, fontWeight },
    default: { fontFamily: file, fontWeight }
  })

export const faces = {
  regular: face('Roboto-Regular', '400'),
  medium: face('Roboto-Medium', '500'),
  bold: face('Roboto-Bold', '700'),
  slab: face('RobotoSlab-Bold', '700')
}

// Face, size and line height.
const VARIANTS = {
  displayLarge: ['slab', 48, 60],
  displayMedium: ['slab', 40, 52],
  displaySmall: ['slab', 36, 46],
  headlineLarge: ['slab', 32, 40],
  headlineMedium: ['slab', 28, 36],
  headlineSmall: ['slab', 23, 30],
  titleLarge: ['slab', 19, 26],
  titleMedium: ['medium', 16, 22],
  titleSmall: ['medium', 14, 20],
  bodyLarge: ['regular', 16, 23],
  bodyMedium: ['regular', 14, 20],
  bodySmall: ['regular', 12, 17],
  labelLarge: ['medium', 14, 20],
  labelMedium: ['medium', 12, 16],
  labelSmall: ['medium', 11, 16]
}

export const scaledFonts = scale => ({
  default: faces.regular,
  ...mapValues(VARIANTS, ([name, size, lineHeight]) => ({
    ...faces[name],
    fontSize: Math.round(size * scale),
    lineHeight: Math.round(lineHeight * scale),
    letterSpacing: 0
  }))
})
