import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { forgetPlace, seekTo } from '../../../store/listening/index.js'
import {
  closePoll,
  jumpTo,
  postTargeted,
  selectPostIds,
  toggleReaction,
  vote
} from '../../../store/timeline/index.js'
import { useConfirm, useFormat, useToast } from '../../../ui/index.js'
import { useTry } from '../../components/useTry.js'
import { usePostMenu } from './post/usePostMenu.js'
import { timeOfMoment } from './times.js'

// Everything a row can do, made once for the room so that rows stay light.
export function useRoomActions({ episode, along, list, composer }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const store = useStore()
  const format = useFormat()
  const confirm = useConfirm()
  const toast = useToast()
  const tryTo = useTry()
  const openMenu = usePostMenu(episode, composer)

  return useMemo(() => {
    const episodeId = episode.id
    const showTime = time => tryTo(jumpTo(episodeId, { time }))
    const showLatest = () => (along ? list.current?.showLatest() : tryTo(jumpTo(episodeId)))
    const seek = moment => {
      store.dispatch(seekTo(episodeId, moment))
      showLatest()
    }

    return {
      openMenu,
      openProfile: userId => navigation.navigate('Profile', { userId }),

      showTime,
      showMoment: moment => showTime(timeOfMoment(episode, moment)),
      showLatest,
      showPost({ id: postId, moment }) {
        if (selectPostIds(store.getState(), episodeId).includes(postId)) {
          store.dispatch(postTargeted({ episodeId, postId }))
        } else if (along) {
          // Winding back would put the listener out of step with their radio, so ask first.
          const action = { label: t('along.goTo.go'), onPress: () => seek(moment) }
          toast(t('along.furtherBack', { time: format.moment(moment) }), { action })
        } else {
          tryTo(jumpTo(episodeId, { postId }))
        }
      },
      seek,
      stopListeningAlong: () => navigation.replaceParams({ episodeId }),
      backToLive() {
        navigation.replaceParams({ episodeId })
        store.dispatch(forgetPlace(episodeId))
      },

      write: () => composer.current?.focus(),
      editDraft: draft => composer.current?.edit(draft),

      react: (post, emojiKey) => tryTo(toggleReaction({ episodeId, postId: post.id, emojiKey })),
      vote({ id: postId, poll }, optionIndex) {
        if (poll.closed) toast(t('errors.poll_closed'))
        else if (poll.myVote != null) toast(t('errors.already_voted'))
        else tryTo(vote({ episodeId, postId, optionIndex }))
      },
      async closePoll(post) {
        const question = {
          title: t('poll.closeTitle'),
          message: t('poll.closeMessage'),
          confirmLabel: t('poll.closeConfirm')
        }
        if (await confirm(question)) tryTo(closePoll({ episodeId, postId: post.id }))
      }
    }
  }, [
    episode,
    along,
    list,
    composer,
    openMenu,
    navigation,
    store,
    format,
    confirm,
    toast,
    tryTo,
    t
  ])
}
