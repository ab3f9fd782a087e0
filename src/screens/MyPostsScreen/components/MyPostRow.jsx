import { useNavigation } from '@react-navigation/native'
import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { IconButton, Tag, Text, Touchable, useFormat } from '../../../ui/index.js'
import { ReactionTally } from '../../components/ReactionTally.jsx'
import { useDeletePost } from '../../components/useDeletePost.js'

export function MyPostRow({ post }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const format = useFormat()
  const navigation = useNavigation()
  const deletePost = useDeletePost()

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate('Episode', { episodeId: post.episodeId, postId: post.id })
        }
        style={styles.post}
      >
        <View>
          <Text variant="titleSmall" numberOfLines={1} style={styles.program}>
            {post.programName}
          </Text>
          <Text quiet variant="bodySmall" numberOfLines={1}>
            {compact([format.day(post.airDate), post.episodeTitle]).join(' · ')}
          </Text>
        </View>
        {post.status === 'removed' ? (
          <Text quiet style={styles.removed}>
            {t('post.removed')}
          </Text>
        ) : (
          <>
            <Text numberOfLines={6}>{post.text}</Text>
            {post.poll && <Tag icon="poll" label={t('poll.title')} style={styles.tag} />}
            <ReactionTally counts={post.reactionCounts} />
          </>
        )}
      </Touchable>
      <IconButton
        icon="delete-outline"
        size={20}
        label={t('myPosts.delete')}
        onPress={() => deletePost(post)}
        style={styles.delete}
      />
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.outlineVariant },
  post: { flex: 1, gap: space * 0.75, paddingLeft: space * 2, paddingVertical: space * 1.5 },
  program: { color: colors.primary },
  removed: { fontStyle: 'italic' },
  tag: { alignSelf: 'flex-start' },
  delete: { margin: space / 2 }
})
