import { useTranslation } from 'react-i18next'

import { deletePost } from '../../store/timeline/index.js'
import { useConfirm } from '../../ui/index.js'
import { useTry } from './useTry.js'

export function useDeletePost() {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const tryTo = useTry()

  return async ({ id: postId, episodeId }) => {
    const question = {
      title: t('post.deleteTitle'),
      message: t('post.deleteMessage'),
      confirmLabel: t('general.delete'),
      destructive: true
    }
    if (await confirm(question)) await tryTo(deletePost({ episodeId, postId }))
  }
}
