import { programNameField } from '@dialglow/rules/programs'
import { skipToken } from '@reduxjs/toolkit/query'
import { useTranslation } from 'react-i18next'
import { useDebounce } from 'use-debounce'

import { useFindArtworkQuery } from '../../store/artwork/index.js'
import { Card, SwitchRow } from '../../ui/index.js'
import { ProgramCover } from './ProgramCover.jsx'

const TYPING_PAUSE_MS = 300

// Shows nothing until the server's catalog has an image for the name being typed.
export function ArtworkOffer({ name, value, onChange }) {
  const { t } = useTranslation()
  const [typed] = useDebounce(name, TYPING_PAUSE_MS)
  const wanted = programNameField.safeParse(typed).data
  const artworkUrl = useFindArtworkQuery(wanted ?? skipToken).currentData?.artworkUrl
  if (!artworkUrl) return null

  return (
    <Card flush>
      <SwitchRow
        left={<ProgramCover program={{ name: wanted, artworkUrl }} size={56} />}
        title={t('artwork.use')}
        description={t('artwork.found')}
        value={value}
        onValueChange={onChange}
      />
    </Card>
  )
}
