import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { ListRow } from './ListRow.jsx'

// The whole row is the switch, so the track is only a drawing: a control can't hold another.
export function SwitchRow({ value, onValueChange, ...row }) {
  const styles = useStyles(makeStyles)
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onValueChange(!value)}
      right={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...row}
    />
  )
}

const makeStyles = ({ colors, radius }) => ({
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 5,
    borderRadius: radius.full,
    backgroundColor: colors.outline
  },
  thumbOn: { width: 22, height: 22, marginLeft: 22, backgroundColor: colors.onPrimary }
})
