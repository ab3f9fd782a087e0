import { View } from 'react-native'

import { useStyles } from '../../styles/index.js'
import { SectionTitle, Text } from '../../ui/index.js'

// Long text, given as { name: { title, text } }. A line of text is a paragraph.
export function Article({ sections }) {
  const styles = useStyles(makeStyles)
  return Object.entries(sections).map(([name, { title, text }]) => (
    <View key={name} style={styles.section}>
      <SectionTitle flush>{title}</SectionTitle>
      {text.split('\n').map(paragraph => (
        <Text key={paragraph} selectable style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </View>
  ))
}

const makeStyles = ({ fonts, space }) => ({
  section: { gap: space, marginVertical: space / 2 },
  paragraph: { lineHeight: Math.round(fonts.bodyLarge.fontSize * 1.58) }
})
