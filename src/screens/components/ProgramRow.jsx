import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'

import { ListRow } from '../../ui/index.js'
import { ProgramCover } from './ProgramCover.jsx'
import { useOpenProgram } from './useOpenProgram.js'

export const genreAndDay = (t, { genre, dayNote }) =>
  compact([t(`genres.${genre}`), dayNote]).join(' · ')

export function ProgramRow({ program, ...row }) {
  const { t } = useTranslation()
  const openProgram = useOpenProgram()
  return (
    <ListRow
      title={program.name}
      titleLines={2}
      description={genreAndDay(t, program)}
      left={<ProgramCover program={program} size={52} />}
      onPress={() => openProgram(program)}
      {...row}
    />
  )
}
