import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

const TICKS =
  'M31.5 63.8l-5.7-2.1M38.9 53.3l-3.8-4.6M47.2 49l-1.8-5.7M62.2 49.4l2.1-5.6M70.1 54.2l4-4.5M76.5 63.8l5.7-2.1'

// The lit dial. It is drawn for a dark ground.
export function Logo({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size * 0.8} viewBox="16 20 76 61">
        <Path d="M16 72a38 38 0 0 1 76 0z" fill="#FFB454" />
        <Path d={TICKS} stroke="#20254A" strokeWidth={3} strokeLinecap="round" />
        <Path d="M54 72l2-47" stroke="#FFF4DF" strokeWidth={4.5} strokeLinecap="round" />
        <Circle cx={54} cy={72} r={7.5} fill="#FFF4DF" />
      </Svg>
    </View>
  )
}
