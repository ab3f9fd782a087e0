import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg'

import { useTheme } from '../../../styles/index.js'

const SIZE = 760
const FALLOFF = [
  [0, 0.2],
  [0.35, 0.11],
  [0.7, 0.03],
  [1, 0]
]

// The light that the dial throws on a dark room. It is centred on its parent.
export function Glow() {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width={SIZE} height={SIZE}>
        <Defs>
          <RadialGradient id="welcome-glow">
            {FALLOFF.map(([offset, opacity]) => (
              <Stop key={offset} offset={offset} stopColor={colors.primary} stopOpacity={opacity} />
            ))}
          </RadialGradient>
        </Defs>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={SIZE / 2} fill="url(#welcome-glow)" />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -SIZE / 2,
    marginLeft: -SIZE / 2,
    pointerEvents: 'none'
  }
})
