import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { useRemoveEpisodeMutation } from '../../store/moderation/index.js'
import { useConfirm } from '../../ui/index.js'
import { useAttempt } from './useAttempt.js'

// For operators. Resolves to whether the episode was removed.
export function useRemoveEpisode() {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const attempt = useAttempt()
  const [removeEpisode] = useRemoveEpisodeMutation()

  return useCallback(
    async episodeId => {
      const confirmed = await confirm({
        title: t('review.confirmRemove.episode.title'),
        message: t('review.confirmRemove.episode.message'),
        confirmLabel: t('review.confirmRemove.label'),
        destructive: true
      })
      return confirmed && attempt(removeEpisode(episodeId), t('review.removed'))
    },
    [attempt, confirm, removeEpisode, t]
  )
}
