import {
  CODE_LENGTH,
  CODE_MINUTES,
  codeSchema,
  formatCode,
  parsePhone
} from '@dialglow/rules/accounts'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useRequestCodeMutation, useSignInMutation } from '../../store/account/index.js'
import { codeAbandoned, selectPendingCode } from '../../store/session/index.js'
import { useStyles } from '../../styles/index.js'
import {
  Button,
  EmptyState,
  Text,
  TextField,
  useErrorMessage,
  useSchemaForm,
  useToast
} from '../../ui/index.js'
import { FormIntro } from '../components/FormIntro.jsx'
import { FormScreen } from '../components/FormScreen.jsx'
import { Screen } from '../components/Screen.jsx'

export function CodeScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const pending = useSelector(selectPendingCode)

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(codeAbandoned())),
    [navigation, dispatch]
  )

  if (pending) return <CodeForm {...pending} />
  const startOver = { label: t('code.startOver'), onPress: () => navigation.popToTop() }
  return (
    <Screen title={t('signIn.title')} scroll>
      <EmptyState icon="key-outline" title={t('code.none')} actions={[startOver]} />
    </Screen>
  )
}

function CodeForm({ challengeId, request }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const toast = useToast()
  const errorMessage = useErrorMessage()
  const [signIn] = useSignInMutation()
  const [requestCode, resending] = useRequestCodeMutation()
  const form = useSchemaForm(codeSchema, { code: '' }, { fieldOfError: { invalid_code: 'code' } })
  const channel = request.email ? 'email' : 'phone'
  const address = request.email ?? parsePhone(request).formatInternational()

  const enter = ({ code }) => signIn({ challengeId, code }).unwrap()

  const typed = text => {
    // Full-width digits are left as they are: an input method may still be composing them.
    const digits = text.replaceAll(' ', '')
    if (/^\d{5,}$/.test(digits)) form.setValue('code', formatCode(digits))
    if (codeSchema.safeParse({ code: text }).success) form.submit(enter)()
  }

  const resend = async () => {
    const { error } = await requestCode(request)
    if (!error) form.reset()
    toast(error ? errorMessage(error) : t('code.resent'))
  }

  return (
    <FormScreen
      quick
      title={t('signIn.title')}
      form={form}
      onSubmit={enter}
      submitLabel={t('code.submit')}
    >
      <FormIntro
        title={t(`code.${channel}.heading`)}
        text={t('code.intro', { address, minutes: CODE_MINUTES })}
      />
      <TextField
        form={form}
        name="code"
        label={t('code.label', { length: CODE_LENGTH })}
        placeholder="•••• ••••"
        onChange={typed}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.digits}
      />
      <View style={styles.help}>
        <Text variant="bodyMedium" quiet style={styles.centred}>
          {t(`code.${channel}.missing`)}
        </Text>
        <Button mode="text" loading={resending.isLoading} onPress={resend}>
          {t('code.resend')}
        </Button>
      </View>
    </FormScreen>
  )
}

const makeStyles = ({ faces, fonts, space }) => ({
  digits: {
    ...faces.slab,
    minHeight: space * 8,
    fontSize: fonts.headlineMedium.fontSize,
    letterSpacing: 4,
    textAlign: 'center'
  },
  help: { alignItems: 'center' },
  centred: { textAlign: 'center' }
})
