import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { LANGUAGE_NAMES } from '../../../i18n/index.js'
import { selectSettings, settingsChanged } from '../../../store/settings/index.js'
import { TEXT_SCALES } from '../../../styles/index.js'
import { ChoiceDialog, ListRow, SwitchRow } from '../../../ui/index.js'

const CHOICES = [
  { setting: 'theme', icon: 'theme-light-dark', values: ['system', 'light', 'dark'] },
  { setting: 'language', icon: 'translate', values: ['system', ...Object.keys(LANGUAGE_NAMES)] },
  { setting: 'textSize', icon: 'format-size', values: Object.keys(TEXT_SCALES) }
]

export function SettingsRows() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const settings = useSelector(selectSettings)
  const change = setting => value => dispatch(settingsChanged({ [setting]: value }))

  return (
    <>
      {CHOICES.map(({ setting, icon, values }) => (
        <ChoiceRow
          key={setting}
          icon={icon}
          title={t(`settings.${setting}.title`)}
          options={values.map(value => ({
            value,
            label: LANGUAGE_NAMES[value] ?? t(`settings.${setting}.${value}`)
          }))}
          value={settings[setting]}
          onChange={change(setting)}
        />
      ))}
      <SwitchRow
        icon="lightbulb-on-outline"
        title={t('settings.keepAwake.title')}
        description={t('settings.keepAwake.description')}
        value={settings.keepAwake}
        onValueChange={change('keepAwake')}
      />
    </>
  )
}

function ChoiceRow({ icon, ...choice }) {
  const [open, setOpen] = useState(false)
  const chosen = choice.options.find(option => option.value === choice.value)
  return (
    <>
      <ListRow
        icon={icon}
        title={choice.title}
        value={chosen?.label}
        chevron
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
      />
      <ChoiceDialog {...choice} visible={open} onDismiss={() => setOpen(false)} />
    </>
  )
}
