import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Card, Icon, Text } from '../../../ui/index.js'

export function FactList({ title, facts, color }) {
  const styles = useStyles(makeStyles)
  return (
    <Card style={styles.card}>
      <Text variant="titleMedium" role="heading" aria-level={2}>
        {title}
      </Text>
      {facts.map(({ icon, text }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={20} color={color} />
          <Text variant="bodyMedium" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  )
}

const makeStyles = ({ space }) => ({
  card: { gap: space * 1.25 },
  fact: { flexDirection: 'row', gap: space * 1.5 },
  text: { flex: 1 }
})
