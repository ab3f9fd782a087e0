import { View } from 'react-native'

import { useStyles } from '../../styles/index.js'
import { Text } from '../../ui/index.js'

export function FormIntro({ title, text }) {
  const styles = useStyles(makeStyles)
  return (
    <View style={styles.intro}>
      <Text variant="headlineSmall" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text quiet>{text}</Text>
    </View>
  )
}

const makeStyles = ({ space }) => ({ intro: { gap: space * 0.75, marginTop: space } })
