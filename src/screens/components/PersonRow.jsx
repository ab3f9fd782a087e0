import { View } from 'react-native'

import { useStyles } from '../../styles/index.js'
import { Avatar, Button, Text } from '../../ui/index.js'

// The button drops under the name when a long handle or large text needs the room.
export function PersonRow({ handle, detail, caption, action }) {
  const styles = useStyles(makeStyles)
  return (
    <View style={styles.row}>
      <Avatar handle={handle} />
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="titleMedium">{handle}</Text>
          {Boolean(detail) && <Text variant="bodyMedium">{detail}</Text>}
          <Text variant="bodyMedium" quiet>
            {caption}
          </Text>
        </View>
        <Button mode="outlined" aria-label={action.spokenLabel} onPress={action.onPress}>
          {action.label}
        </Button>
      </View>
    </View>
  )
}

const makeStyles = ({ colors, space, textScale }) => ({
  row: {
    flexDirection: 'row',
    gap: space * 1.5,
    paddingHorizontal: space * 2,
    paddingVertical: space * 1.5,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: space * 18 * textScale }
})
