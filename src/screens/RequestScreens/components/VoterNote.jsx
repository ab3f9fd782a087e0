import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Text } from '../../../ui/index.js'

export function VoterNote({ note, style }) {
  const styles = useStyles(makeStyles)
  return (
    <View style={[styles.note, style]}>
      <Text variant="labelMedium" quiet>
        {note.handle}
      </Text>
      <Text variant="bodyMedium">{note.text}</Text>
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  note: { paddingLeft: space * 1.5, borderLeftWidth: 3, borderLeftColor: colors.outlineVariant }
})
