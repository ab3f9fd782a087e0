import { createContext, useContext, useMemo } from 'react'
import { useColorScheme } from 'react-native'
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'

import { buildTheme } from './theme.js'

// Paper's own hook may copy the theme for each caller, which would defeat the cache of styles.
const ThemeContext = createContext()

export const useTheme = () => useContext(ThemeContext)

export function ThemeProvider({ scheme, textSize, children }) {
  const deviceScheme = useColorScheme()
  const reducedMotion = useReducedMotion()
  const dark = (scheme === 'system' ? deviceScheme : scheme) === 'dark'
  const theme = useMemo(
    () => buildTheme({ dark, textSize, reducedMotion }),
    [dark, textSize, reducedMotion]
  )

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>
    </ThemeContext>
  )
}

// For a screen with no top bar: it is dark in both themes, as the status bar's light text needs.
export function AtNight({ children }) {
  return (
    <ThemeProvider scheme="dark" textSize={useTheme().textSize}>
      {children}
    </ThemeProvider>
  )
}
