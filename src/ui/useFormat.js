import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { createFormat } from '../i18n/format.js'

export function useFormat() {
  const { t, i18n } = useTranslation()
  return useMemo(() => createFormat(i18n.language, t), [i18n.language, t])
}
