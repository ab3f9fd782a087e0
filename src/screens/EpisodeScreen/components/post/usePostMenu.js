import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import useLatestCallback from 'use-latest-callback'

import { selectUser } from '../../../../store/session/index.js'
import { useActionMenu, useFormat } from '../../../../ui/index.js'
import { useBlockUser } from '../../../components/useBlockUser.js'
import { useDeletePost } from '../../../components/useDeletePost.js'
import { useShareLink } from '../../../components/useShareLink.js'

export function usePostMenu(episode, composer) {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const openMenu = useActionMenu()
  const share = useShareLink()
  const blockUser = useBlockUser()
  const deletePost = useDeletePost()
  const user = useSelector(selectUser)

  return useLatestCallback(post => {
    const { authorId, authorHandle: handle, moment } = post
    const time = moment !== null && format.moment(moment)

    const forAnyPost = [
      user.status !== 'suspended' && {
        icon: 'reply-outline',
        label: t('post.reply'),
        onPress: () => composer.current?.replyTo(post)
      },
      time && {
        icon: 'share-variant-outline',
        label: t('post.shareMoment', { time }),
        onPress: () =>
          share({
            title: `${episode.programName} · ${time}`,
            screen: 'Episode',
            params: { episodeId: episode.id, moment }
          })
      }
    ]
    const forMine = [
      {
        icon: 'delete-outline',
        label: t('general.delete'),
        destructive: true,
        onPress: () => deletePost(post)
      }
    ]
    const forOthers = [
      {
        icon: 'flag-outline',
        label: t('post.report'),
        onPress: () =>
          navigation.navigate('Report', {
            targetType: 'post',
            targetId: post.id,
            episodeId: episode.id
          })
      },
      {
        icon: 'account-cancel-outline',
        label: t('post.block', { handle }),
        destructive: true,
        onPress: () => blockUser({ id: authorId, handle })
      }
    ]
    openMenu({
      title: t('post.menuTitle', { handle }),
      items: [...forAnyPost, ...(authorId === user.id ? forMine : forOthers)]
    })
  })
}
