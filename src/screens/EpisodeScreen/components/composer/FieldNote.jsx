import { countCharacters } from '@dialglow/rules/text'
import { View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { Text, useProblemMessage } from '../../../../ui/index.js'

const COUNT_FROM = 0.8

// A field's problem, and its length once that nears the limit.
export function FieldNote({ text, max, problem, style }) {
  const styles = useStyles(makeStyles)
  const problemMessage = useProblemMessage()
  const length = countCharacters(text)
  const isCounted = length >= max * COUNT_FROM
  if (!problem && !isCounted) return null

  return (
    <View style={[styles.note, style]}>
      {problem && (
        <Text role="alert" variant="bodySmall" style={[styles.message, styles.wrong]}>
          {problemMessage(problem)}
        </Text>
      )}
      {isCounted && (
        <Text quiet variant="bodySmall" style={length > max && styles.wrong}>
          {`${length}/${max}`}
        </Text>
      )}
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  note: { flexDirection: 'row', justifyContent: 'flex-end', gap: space },
  message: { flex: 1 },
  wrong: { color: colors.error }
})
