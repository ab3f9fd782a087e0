import { useTranslation } from 'react-i18next'

import { Notice, Text } from '../../../ui/index.js'
import { LinkedText } from '../../components/LinkedText.jsx'

export function Venue({ meetup: { attending, status, venueDetail }, hosting }) {
  const { t } = useTranslation()
  const title = t('meetups.venue.title')

  if (venueDetail && status !== 'cancelled') {
    return (
      <Notice tone="selected" icon="map-marker" title={title}>
        <LinkedText selectable text={venueDetail} />
        <Text variant="bodySmall">{t('meetups.venue.private')}</Text>
      </Notice>
    )
  }
  if (status !== 'planned') return null
  if (!attending)
    return <Notice icon="lock-outline" title={title} message={t('meetups.venue.locked')} />
  const message = t(hosting ? 'meetups.venue.toAdd' : 'meetups.venue.toCome')
  return <Notice icon="map-marker-question-outline" title={title} message={message} />
}
