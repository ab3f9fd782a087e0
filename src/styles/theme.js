import { darkColors, lightColors } from './colors.js'
import { faces, scaledFonts } from './fonts.js'

export const TOUCH_TARGET = 44
export const COLUMN_WIDTH = 680
export const TEXT_SCALES = { small: 0.92, normal: 1, large: 1.15, largest: 1.3 }

export function buildTheme({ dark, textSize, reducedMotion }) {
  const textScale = TEXT_SCALES[textSize]
  return {
    version: 3,
    isV3: true,
    dark,
    mode: 'exact',
    roundness: 4,
    animation: { scale: reducedMotion ? 0 : 1 },
    colors: dark ? darkColors : lightColors,
    fonts: scaledFonts(textScale),
    faces,
    textSize,
    textScale,
    reducedMotion,
    // Gaps grow far more slowly than text, or large text would have no room left on a small phone.
    space: textScale > 1.2 ? 8.5 : 8,
    radius: { small: 8, medium: 12, large: 16, full: 999 },
    // Keeps lines readable on a tablet or in a desktop window.
    column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' }
  }
}
