import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { OnAirBadge, useFormat } from '../../ui/index.js'
import { ProgramRow } from './ProgramRow.jsx'

// Leads straight into the live room.
export function OnAirRow({ program, style }) {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const { episodeId, listeners, endsAt } = program

  return (
    <ProgramRow
      program={program}
      description={t(listeners > 0 ? 'home.listening' : 'home.until', {
        count: listeners,
        time: format.time(endsAt)
      })}
      right={<OnAirBadge />}
      onPress={() => navigation.navigate('Episode', { episodeId })}
      style={style}
    />
  )
}
