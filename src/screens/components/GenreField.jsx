import { GENRES } from '@dialglow/rules/programs'
import { useTranslation } from 'react-i18next'

import { PickerField } from '../../ui/index.js'

// Holds '' until a genre is chosen.
export function GenreField(props) {
  const { t } = useTranslation()
  const options = GENRES.map(genre => ({ value: genre, label: t(`genres.${genre}`) }))
  return <PickerField label={t('programForm.genre')} options={options} {...props} />
}
