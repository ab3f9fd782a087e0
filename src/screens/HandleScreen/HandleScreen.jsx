import { HANDLE_HOLD_DAYS, HANDLE_LENGTH, handleSchema } from '@dialglow/rules/accounts'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useSetHandleMutation } from '../../store/account/index.js'
import { selectUser } from '../../store/session/index.js'
import { useStyles } from '../../styles/index.js'
import { Avatar, TextField, useSchemaForm, useToast } from '../../ui/index.js'
import { FormIntro } from '../components/FormIntro.jsx'
import { FormScreen } from '../components/FormScreen.jsx'
import { useNewcomerMenu } from '../components/useNewcomerMenu.js'

// The last step of onboarding, and later the way to change a handle.
export function HandleScreen({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const toast = useToast()
  const newcomerMenu = useNewcomerMenu()
  const current = useSelector(state => selectUser(state)?.handle) ?? ''
  const [setHandle] = useSetHandleMutation()
  const form = useSchemaForm(
    handleSchema,
    { handle: current },
    { fieldOfError: { handle_taken: 'handle' } }
  )
  const typed = handleSchema.safeParse(useWatch({ control: form.control })).data?.handle
  const task = current ? 'change' : 'choose'

  const save = async ({ handle }) => {
    if (handle !== current) await setHandle({ handle }).unwrap()
    if (task === 'choose') return
    toast(t('handle.change.done', { handle }))
    navigation.goBack()
  }

  return (
    <FormScreen
      quick
      title={t(`handle.${task}.title`)}
      {...(task === 'choose' && { subtitle: t('welcome.step', { step: 2 }), menu: newcomerMenu })}
      form={form}
      onSubmit={save}
      submitLabel={t(`handle.${task}.submit`)}
    >
      <FormIntro
        title={t(`handle.${task}.heading`)}
        text={t(`handle.${task}.intro`, { days: HANDLE_HOLD_DAYS })}
      />
      <TextField
        form={form}
        name="handle"
        label={t('handle.label')}
        hint={t('handle.hint', HANDLE_LENGTH)}
        max={HANDLE_LENGTH.max}
        right={typed && <Avatar handle={typed} size={32} style={styles.avatar} />}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        enterKeyHint="done"
      />
    </FormScreen>
  )
}

const makeStyles = ({ space }) => ({ avatar: { marginRight: space } })
