import Animated from 'react-native-reanimated'

import { useStyles } from '../../../../styles/index.js'

const FADE = {
  animationName: { from: { opacity: 0.5 }, '60%': { opacity: 0.5 }, to: { opacity: 0 } },
  animationDuration: 2600
}

// Shows for a moment which post a jump led to.
export function Spotlight() {
  const styles = useStyles(makeStyles)
  return <Animated.View style={[styles.light, FADE]} />
}

const makeStyles = ({ colors }) => ({
  light: { position: 'absolute', inset: 0, opacity: 0, backgroundColor: colors.primaryContainer }
})
