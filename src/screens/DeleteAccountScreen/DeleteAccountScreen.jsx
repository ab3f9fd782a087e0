import { handleKey } from '@dialglow/rules/accounts'
import { problem } from '@dialglow/rules/problems'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { z } from 'zod'

import { deleteAccount } from '../../store/safety/index.js'
import { selectUser } from '../../store/session/index.js'
import { useTheme } from '../../styles/index.js'
import { Text, TextField, useSchemaForm, useToast } from '../../ui/index.js'
import { FormScreen } from '../components/FormScreen.jsx'
import { FactList } from './components/FactList.jsx'

const FACT_ICONS = {
  goes: {
    account: 'account-outline',
    posts: 'message-text-outline',
    lists: 'playlist-remove',
    meetups: 'account-group-outline'
  },
  stays: { programs: 'radio', handle: 'timer-sand' }
}

const confirmationOf = handle =>
  z.object({
    handle: z
      .string()
      .refine(
        typed => handleKey(typed).trim().replace(/^@/, '') === handleKey(handle),
        problem('not_your_handle', 'Type your own handle.', { handle })
      )
  })

export function DeleteAccountScreen() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const toast = useToast()
  const handle = useSelector(selectUser)?.handle
  const form = useSchemaForm(confirmationOf(handle), { handle: '' })

  const factsOn = side =>
    Object.entries(FACT_ICONS[side]).map(([fact, icon]) => ({
      icon,
      text: t(`deleteAccount.${side}.${fact}`)
    }))

  async function submit() {
    const { error } = await dispatch(deleteAccount())
    if (error) throw error
    toast(t('deleteAccount.done'))
  }

  return (
    <FormScreen
      title={t('deleteAccount.title')}
      form={form}
      onSubmit={submit}
      submitLabel={t('deleteAccount.submit')}
      destructive
      whileSuspended
    >
      <Text>{t('deleteAccount.intro')}</Text>
      <FactList title={t('deleteAccount.goesTitle')} facts={factsOn('goes')} color={colors.error} />
      <FactList
        title={t('deleteAccount.staysTitle')}
        facts={factsOn('stays')}
        color={colors.primary}
      />
      <TextField
        form={form}
        name="handle"
        label={t('deleteAccount.handle')}
        hint={t('deleteAccount.prompt', { handle })}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
    </FormScreen>
  )
}
