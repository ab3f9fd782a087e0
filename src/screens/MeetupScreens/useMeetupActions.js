import { useTranslation } from 'react-i18next'

import {
  useCancelMeetupMutation,
  useJoinMeetupMutation,
  useLeaveMeetupMutation,
  useRemoveAttendeeMutation
} from '../../store/meetups/index.js'
import { useAskForNotifications } from '../../store/notifications/index.js'
import { useConfirm } from '../../ui/index.js'
import { useAttempt } from '../components/useAttempt.js'

export function useMeetupActions(id) {
  const { t } = useTranslation()
  const attempt = useAttempt()
  const confirm = useConfirm()
  const askForNotifications = useAskForNotifications()
  const [join, joining] = useJoinMeetupMutation()
  const [leave, leaving] = useLeaveMeetupMutation()
  const [cancel] = useCancelMeetupMutation()
  const [remove] = useRemoveAttendeeMutation()

  async function onceConfirmed(action, mutate, values) {
    const words = key => t(`meetups.${action}.${key}`, values)
    const confirmed = await confirm({
      title: words('question'),
      message: words('consequence'),
      confirmLabel: words('action'),
      cancelLabel: words('keep'),
      destructive: true
    })
    if (confirmed) await attempt(mutate(), words('done'))
  }

  return {
    busy: joining.isLoading || leaving.isLoading,
    async join() {
      if (await attempt(join({ id }), t('meetups.join.done'))) askForNotifications()
    },
    leave: () => onceConfirmed('leave', () => leave({ id })),
    cancel: () => onceConfirmed('cancel', () => cancel({ id })),
    remove: (userId, name) => onceConfirmed('remove', () => remove({ id, userId }), { name })
  }
}
