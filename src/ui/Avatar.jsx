import { View } from 'react-native'

import { tintFor, useStyles } from '../styles/index.js'
import { Text } from './Text.jsx'

export function Avatar({ handle, size = 40, style }) {
  const styles = useStyles(makeStyles)
  const [initial] = handle.match(/[\p{L}\p{N}]\p{M}*/u) ?? handle

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: tintFor(handle) }, style]}
    >
      <Text
        variant="titleMedium"
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.4, lineHeight: size * 0.6 }]}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  )
}

const makeStyles = ({ radius }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  initial: { color: '#FFFFFF', userSelect: 'none' }
})
