export { tintFor } from './colors.js'
export { COLUMN_WIDTH, TEXT_SCALES, TOUCH_TARGET } from './theme.js'
export { AtNight, ThemeProvider, useTheme } from './ThemeProvider.jsx'
export { useStyles } from './useStyles.js'
