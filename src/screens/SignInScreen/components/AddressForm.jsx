import { CODE_LENGTH, emailSchema, phoneSchema } from '@dialglow/rules/accounts'
import { diallingLabel } from '@dialglow/rules/dialling'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { getCountry } from 'react-native-localize'
import { useSelector } from 'react-redux'

import { selectLiveCode, useRequestCodeMutation } from '../../../store/account/index.js'
import { PickerField, TextField, useSchemaForm } from '../../../ui/index.js'
import { FormIntro } from '../../components/FormIntro.jsx'
import { FormScreen } from '../../components/FormScreen.jsx'

const CHANNELS = {
  email: { schema: emailSchema, keypad: { inputMode: 'email', autoComplete: 'email' } },
  phone: { schema: phoneSchema, keypad: { inputMode: 'tel', autoComplete: 'tel' } }
}

export function AddressForm({ channel, regions }) {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const [requestCode] = useRequestCodeMutation()
  const lastRequest = useSelector(selectLiveCode)?.request
  const { schema, keypad } = CHANNELS[channel]
  const form = useSchemaForm(schema, {
    [channel]: lastRequest?.[channel] ?? '',
    region: [lastRequest?.region, getCountry()].find(one => regions.includes(one)) ?? regions[0]
  })

  const send = async address => {
    await requestCode({ ...address, language: i18n.language }).unwrap()
    navigation.navigate('Code')
  }

  return (
    <FormScreen
      quick
      title={t('signIn.title')}
      form={form}
      onSubmit={send}
      submitLabel={t('signIn.send')}
    >
      <FormIntro
        title={t(`signIn.${channel}.heading`)}
        text={t(`signIn.${channel}.intro`, { length: CODE_LENGTH })}
      />
      {channel === 'phone' && regions.length > 1 && (
        <PickerField
          form={form}
          name="region"
          label={t('signIn.phone.region')}
          options={regions.map(value => ({ value, label: diallingLabel(value) }))}
        />
      )}
      <TextField
        form={form}
        name={channel}
        label={t(`signIn.${channel}.label`)}
        hint={t('signIn.private')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        {...keypad}
      />
    </FormScreen>
  )
}
