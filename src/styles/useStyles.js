import { memoize } from 'es-toolkit'
import { StyleSheet } from 'react-native'

import { useTheme } from './ThemeProvider.jsx'

const weakly = make => memoize(make, { cache: new WeakMap() })

// Made once for each theme, however many rows ask.
const sheetsOf = weakly(theme => weakly(makeStyles => StyleSheet.create(makeStyles(theme))))

export const useStyles = makeStyles => sheetsOf(useTheme())(makeStyles)
