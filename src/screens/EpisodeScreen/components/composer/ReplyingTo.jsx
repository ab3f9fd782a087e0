import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUser } from '../../../../store/session/index.js'
import { selectPost } from '../../../../store/timeline/index.js'
import { useStyles } from '../../../../styles/index.js'
import { IconButton, Text } from '../../../../ui/index.js'
import { useRoom } from '../RoomContext.js'

// In a fast room the parent leaves memory before the reply is written, so it is remembered here,
// until a block or a report changes what this listener may see.
function useParent(postId) {
  const { episode } = useRoom()
  const view = useSelector(state => selectUser(state)?.view)
  const loaded = useSelector(state => selectPost(state, episode.id, postId))
  const [seen, setSeen] = useState(null)
  if (loaded && seen?.post.id !== postId) setSeen({ post: loaded, view })
  return loaded ?? (seen?.post.id === postId && seen.view === view ? seen.post : undefined)
}

export function ReplyingTo({ postId, onCancel }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const parent = useParent(postId)

  return (
    <View style={styles.line}>
      <View style={styles.quote}>
        <Text variant="labelMedium" numberOfLines={1} style={styles.heading}>
          {parent
            ? t('composer.replyingTo', { handle: parent.authorHandle })
            : t('composer.replyingToEarlier')}
        </Text>
        {parent && (
          <Text quiet variant="bodyMedium" numberOfLines={1}>
            {parent.text}
          </Text>
        )}
      </View>
      <IconButton icon="close" size={20} label={t('composer.cancelReply')} onPress={onCancel} />
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space * 0.75,
    paddingLeft: space * 2,
    paddingRight: space * 1.5
  },
  quote: { flex: 1, paddingLeft: space, borderLeftWidth: 2, borderColor: colors.primary },
  heading: { color: colors.primary }
})
