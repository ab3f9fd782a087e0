import { POST_MAX } from '@dialglow/rules/posts'
import { useImperativeHandle, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { discardDraft } from '../../../../store/drafts/index.js'
import { useStyles } from '../../../../styles/index.js'
import { IconButton, useConfirm } from '../../../../ui/index.js'
import { useRoom } from '../RoomContext.js'
import { FieldNote } from './FieldNote.jsx'
import { NEW_POLL, PollEditor } from './PollEditor.jsx'
import { PostInput } from './PostInput.jsx'
import { ReplyingTo } from './ReplyingTo.jsx'
import { useWriting } from './useWriting.js'

export function Composer({ ref }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const dispatch = useDispatch()
  const confirm = useConfirm()
  const { episode, along, actions } = useRoom()
  const { text, poll, replyToId, problems, change, send } = useWriting(episode)
  const input = useRef(null)

  // A menu or dialog that has just closed takes the focus back first.
  const focus = () => requestAnimationFrame(() => input.current?.focus())

  useImperativeHandle(ref, () => ({
    focus,
    replyTo(post) {
      change({ replyToId: post.id })
      focus()
    },
    async edit(draft) {
      const question = {
        title: t('composer.replaceTitle'),
        message: t('composer.replaceMessage'),
        confirmLabel: t('composer.replace'),
        destructive: true
      }
      if ((text || poll) && !(await confirm(question))) return
      const parentId = draft.error?.code === 'parent_gone' ? undefined : draft.replyToId
      change({ text: draft.text, poll: draft.poll, replyToId: parentId })
      dispatch(discardDraft(draft.id))
      focus()
    }
  }))

  const onSend = () => {
    if (!send()) focus()
    else if (along) actions.showLatest()
  }

  return (
    <>
      {replyToId && (
        <ReplyingTo postId={replyToId} onCancel={() => change({ replyToId: undefined })} />
      )}
      {poll && (
        <PollEditor
          poll={poll}
          problems={problems}
          onChange={poll => change({ poll })}
          onDone={focus}
        />
      )}
      {poll && <View style={styles.rule} />}
      <FieldNote text={text} max={POST_MAX} problem={problems.text} style={styles.note} />
      <View style={styles.line}>
        <IconButton
          icon="poll"
          label={t('composer.addPoll')}
          disabled={Boolean(poll)}
          onPress={() => change({ poll: NEW_POLL })}
        />
        <PostInput
          ref={input}
          value={text}
          isQuestion={Boolean(poll)}
          isInvalid={Boolean(problems.text)}
          onChangeText={text => change({ text })}
          onSend={onSend}
        />
        <IconButton
          icon="send"
          size={22}
          mode="contained"
          label={t('composer.send')}
          onPress={onSend}
        />
      </View>
    </>
  )
}

const makeStyles = ({ colors, space }) => ({
  rule: { height: 1, marginTop: space / 2, backgroundColor: colors.outlineVariant },
  note: { paddingHorizontal: space * 2, paddingTop: space },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingVertical: space * 1.25,
    paddingLeft: space * 0.75,
    paddingRight: space * 1.5
  }
})
