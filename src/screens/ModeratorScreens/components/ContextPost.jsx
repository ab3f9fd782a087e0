import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Tag, Text, useFormat } from '../../../ui/index.js'

export function ContextPost({ post }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const format = useFormat()

  return (
    <View style={styles.post}>
      <View style={styles.byline}>
        <Text variant="titleSmall" quiet numberOfLines={1} style={styles.handle}>
          {post.authorHandle}
        </Text>
        <Text variant="bodySmall" quiet>
          {format.dateTime(post.createdAt)}
        </Text>
        {post.status === 'removed' && <Tag label={t('review.status.removed')} />}
      </View>
      <Text variant="bodyMedium">{post.text}</Text>
    </View>
  )
}

const makeStyles = ({ space }) => ({
  post: { gap: space / 4, paddingHorizontal: space * 2, paddingVertical: space * 1.25 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space },
  handle: { flexShrink: 1 }
})
