import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { Touchable } from './Touchable.jsx'

export function Card({ flush, style, ...props }) {
  const styles = useStyles(makeStyles)
  const Frame = props.onPress ? Touchable : View
  return <Frame style={[styles.card, !flush && styles.padded, style]} {...props} />
}

const makeStyles = ({ colors, radius, space }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface
  },
  padded: { padding: space * 2 }
})
