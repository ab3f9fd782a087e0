import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { selectIsListeningAlong } from '../../store/listening/index.js'
import { useFormat } from '../../ui/index.js'
import { useZonedTime } from '../components/useZonedTime.js'

// Gives a notification's headline, the words that it quotes, and where it happened.
export function useNotificationWording() {
  const { t } = useTranslation()
  const format = useFormat()
  const zoned = useZonedTime()
  const store = useStore()

  function people({ handles: [first, second], peopleCount, countCapped }) {
    if (countCapped && second) return t('notifications.people.many', { first })
    if (peopleCount > 2) return t('notifications.people.counted', { first, count: peopleCount - 1 })
    return t(`notifications.people.${second ? 'two' : 'one'}`, { first, second })
  }

  return notification => {
    const { type, count, countCapped, programName, airDate, meetupStartsAt } = notification
    const values = {
      count,
      context: countCapped ? 'capped' : undefined,
      people: people(notification),
      program: programName,
      name: notification.requestName,
      when: meetupStartsAt && zoned.dateTime(meetupStartsAt, notification.meetupTimeZone)
    }
    const quoted = notification.postText ?? notification.meetupTitle ?? notification.requestReason
    const mightSpoil =
      type === 'reply' && selectIsListeningAlong(store.getState(), notification.episodeId)
    const episode = airDate && (notification.episodeTitle ?? format.day(airDate))
    return {
      headline: t(`notifications.headlines.${type}`, values),
      detail: (!mightSpoil && quoted) || t(`notifications.details.${type}`, values),
      place: compact([notification.postText && programName, episode]).join(' · ')
    }
  }
}
