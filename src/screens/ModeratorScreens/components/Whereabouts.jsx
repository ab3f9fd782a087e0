import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'

import { Text, useFormat } from '../../../ui/index.js'

// "Post by nightbaker · Midnight Mailbag · Sat 9 Jan"
export function Whereabouts({ targetType, target, lines }) {
  const { t } = useTranslation()
  const format = useFormat()

  const kind = t(`moderator.targets.${targetType}`)
  const handle = targetType !== 'user' && target?.authorHandle
  const parts = [
    handle ? t('moderator.by', { kind, handle }) : kind,
    targetType !== 'program' && target?.programName,
    target?.airDate && format.day(target.airDate)
  ]

  return (
    <Text variant="bodyMedium" quiet numberOfLines={lines}>
      {compact(parts).join(' · ')}
    </Text>
  )
}
