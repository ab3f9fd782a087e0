import { useNavigation } from '@react-navigation/native'
import { compact } from 'es-toolkit'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { discardDraft, retryDraft, selectDraft, selectDraftHold } from '../../store/drafts/index.js'
import { selectUser } from '../../store/session/index.js'
import { useStyles, useTheme } from '../../styles/index.js'
import { Button, Icon, Text, useActionMenu, useConfirm, useErrorMessage } from '../../ui/index.js'
import { PostFrame } from './PostFrame.jsx'

const ICONS = { sending: 'send-outline', waiting: 'clock-outline', refused: 'alert-circle-outline' }

// Beside a composer it takes `onEdit`, and away from its episode `onOpen`.
export const DraftRow = memo(function DraftRow({ draftId, onEdit, onOpen }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const confirm = useConfirm()
  const openMenu = useActionMenu()
  const errorMessage = useErrorMessage()
  const user = useSelector(selectUser)
  const draft = useSelector(state => selectDraft(state, draftId))
  const hold = useSelector(selectDraftHold)
  if (!draft || !user) return null

  const state = draft.error ? 'refused' : hold ? 'waiting' : 'sending'
  const color = draft.error ? colors.error : colors.onSurfaceVariant
  const reason = draft.error
    ? errorMessage(draft.error)
    : hold && hold.code !== 'offline' && t(hold.status === 429 ? 'draft.tooFast' : 'draft.busy')

  const discard = async () => {
    const question = {
      title: t('draft.discardTitle'),
      message: t('draft.discardMessage'),
      confirmLabel: t('general.discard'),
      destructive: true
    }
    if (await confirm(question)) dispatch(discardDraft(draftId))
  }
  const items = compact([
    draft.error && {
      icon: 'refresh',
      label: t('general.retry'),
      onPress: () => dispatch(retryDraft(draftId))
    },
    onOpen && { icon: 'radio', label: t('draft.open'), onPress: () => onOpen(draft) },
    onEdit &&
      user.status !== 'suspended' && {
        icon: 'pencil-outline',
        label: t('general.edit'),
        onPress: () => onEdit(draft)
      },
    { icon: 'delete-outline', label: t('general.discard'), onPress: discard }
  ])

  return (
    <PostFrame
      testID="draft"
      handle={user.handle}
      note={
        <View style={styles.state}>
          <Icon name={ICONS[state]} size={14} color={color} />
          <Text variant="bodyMedium" style={{ color }}>
            {t(`draft.${state}`)}
          </Text>
        </View>
      }
      onAuthor={() => navigation.navigate('Profile', { userId: user.id })}
      onMenu={state === 'sending' ? undefined : () => openMenu({ items })}
    >
      <View style={state === 'sending' ? styles.sending : styles.held}>
        <Text selectable quiet={state === 'waiting'}>
          {draft.text}
        </Text>
        {draft.poll && (
          <Text quiet variant="bodyMedium">
            {t('draft.poll', { options: draft.poll.options.join(' / ') })}
          </Text>
        )}
        {reason ? (
          <Text variant="bodyMedium" role={draft.error ? 'alert' : undefined} style={{ color }}>
            {reason}
          </Text>
        ) : null}
      </View>
      {draft.error && (
        <View style={styles.buttons}>
          {items.map(({ label, onPress }) => (
            <Button key={label} mode="text" onPress={onPress}>
              {label}
            </Button>
          ))}
        </View>
      )}
    </PostFrame>
  )
})

const makeStyles = ({ space }) => ({
  state: { flexDirection: 'row', alignItems: 'center', gap: space / 2 },
  // Leaves the room that the reactions will take, so nothing shifts when it becomes a post.
  sending: { paddingBottom: 46 },
  held: { gap: space / 4, paddingBottom: space * 0.75 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -space * 1.5, marginTop: -space }
})
