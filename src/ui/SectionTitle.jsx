import { View } from 'react-native'

import { TOUCH_TARGET, useStyles } from '../styles/index.js'
import { Button } from './Button.jsx'
import { Text } from './Text.jsx'

export function SectionTitle({ action, flush, style, children }) {
  const styles = useStyles(makeStyles)
  return (
    <View style={[styles.row, !flush && styles.padded, style]}>
      <Text variant="titleLarge" role="heading" aria-level={2} style={styles.title}>
        {children}
      </Text>
      {action && (
        <Button mode="text" onPress={action.onPress} style={styles.action}>
          {action.label}
        </Button>
      )}
    </View>
  )
}

const makeStyles = ({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  padded: { minHeight: TOUCH_TARGET, marginTop: space, paddingHorizontal: space * 2 },
  title: { flex: 1 },
  action: { marginRight: -space * 1.5 }
})
