import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { blockUser, unblockUser } from '../../store/safety/index.js'
import { useAttempt } from './useAttempt.js'

// Asks nothing first, since someone who needs to block needs it now. A slip has Undo.
export function useBlockUser() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const attempt = useAttempt()

  return useCallback(
    ({ id, handle }) => {
      const undo = () => attempt(dispatch(unblockUser(id)), t('block.undone'))
      const done = handle ? t('block.done', { handle }) : t('block.doneUnnamed')
      return attempt(dispatch(blockUser(id)), done, {
        action: { label: t('block.undo'), onPress: undo }
      })
    },
    [attempt, dispatch, t]
  )
}
