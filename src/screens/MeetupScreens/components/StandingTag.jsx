import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUserId } from '../../../store/session/index.js'
import { Tag } from '../../../ui/index.js'

const LOOKS = {
  cancelled: { tone: 'error' },
  done: { tone: 'neutral' },
  hosting: { tone: 'selected', icon: 'star' },
  going: { tone: 'selected', icon: 'check' }
}

function standingOf({ status, hostId, attending }, userId) {
  if (status !== 'planned') return status
  return hostId === userId ? 'hosting' : attending && 'going'
}

// Whether the meetup is off or over, and otherwise the listener's part in it.
export function StandingTag({ meetup }) {
  const { t } = useTranslation()
  const standing = standingOf(meetup, useSelector(selectUserId))
  return standing && <Tag label={t(`meetups.standing.${standing}`)} {...LOOKS[standing]} />
}
