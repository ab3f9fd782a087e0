import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Card, SectionTitle } from '../../../ui/index.js'

export function Group({ title, children }) {
  const styles = useStyles(makeStyles)
  return (
    <View style={styles.group}>
      <SectionTitle flush>{title}</SectionTitle>
      <Card flush>{children}</Card>
    </View>
  )
}

const makeStyles = ({ space }) => ({ group: { gap: space, marginTop: space / 2 } })
