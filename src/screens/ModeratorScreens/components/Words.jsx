import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Text } from '../../../ui/index.js'

// What someone wrote in a post, program, meetup or handle. Links in it stay plain text.
export function Words({ words, lines }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  if (!words) {
    return (
      <Text variant="bodyMedium" quiet>
        {t('moderator.erased')}
      </Text>
    )
  }

  const { title, text, details = [] } = words
  if (!title && !text) return null
  return (
    <View style={styles.words}>
      {Boolean(title) && (
        <Text variant="titleMedium" numberOfLines={lines && 2}>
          {title}
        </Text>
      )}
      {Boolean(text) && <Text numberOfLines={lines}>{text}</Text>}
      {details.length > 0 && (
        <Text variant="bodyMedium" numberOfLines={lines && 1}>
          {details.join(' / ')}
        </Text>
      )}
    </View>
  )
}

const makeStyles = ({ space }) => ({ words: { gap: space / 4 } })
