import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectPost } from '../../../../store/timeline/index.js'
import { useStyles } from '../../../../styles/index.js'
import { Text } from '../../../../ui/index.js'
import { PostFrame } from '../../../components/PostFrame.jsx'
import { useRoom } from '../RoomContext.js'
import { MomentChip } from './MomentChip.jsx'
import { Poll } from './Poll.jsx'
import { PostText } from './PostText.jsx'
import { Quote } from './Quote.jsx'
import { Reactions } from './Reactions.jsx'
import { Spotlight } from './Spotlight.jsx'

// Selects its own post, so that a reaction redraws this row and no other.
export const PostRow = memo(function PostRow({ postId, isTarget }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { episode, along, format, clockTime, actions } = useRoom()
  const post = useSelector(state => selectPost(state, episode.id, postId))
  if (!post) return null

  const isRemoved = post.status === 'removed'
  const time = along ? format.moment(post.moment) : clockTime(post.createdAt)

  return (
    <PostFrame
      id={postId}
      testID="post"
      handle={post.authorHandle}
      note={
        <Text quiet variant="bodyMedium" numberOfLines={1} style={styles.time}>
          {along && post.listenedLater ? t('post.listenedLater', { time }) : time}
        </Text>
      }
      backdrop={isTarget && <Spotlight />}
      onAuthor={() => actions.openProfile(post.authorId)}
      onMenu={isRemoved ? undefined : () => actions.openMenu(post)}
    >
      {isRemoved ? (
        <Text quiet style={styles.removed}>
          {t('post.removed')}
        </Text>
      ) : (
        <>
          {post.replyTo && <Quote parent={post.replyTo} />}
          <PostText text={post.text} />
          {post.poll && <Poll post={post} />}
          {post.listenedLater && !along && episode.startAt && <MomentChip moment={post.moment} />}
          <Reactions post={post} />
        </>
      )}
    </PostFrame>
  )
})

const makeStyles = ({ space }) => ({
  time: { flexShrink: 0, maxWidth: '55%' },
  removed: { marginBottom: space * 0.75, fontStyle: 'italic' }
})
