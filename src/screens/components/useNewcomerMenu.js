import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { abandonAccount, signOut } from '../../store/account/index.js'
import { useConfirm, useErrorMessage, useToast } from '../../ui/index.js'

// The ways out for someone who has signed in, but has no handle and so no My Page yet.
export function useNewcomerMenu() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const confirm = useConfirm()
  const toast = useToast()
  const errorMessage = useErrorMessage()

  const abandon = async () => {
    const sure = await confirm({
      title: t('welcome.abandon.title'),
      message: t('welcome.abandon.message'),
      confirmLabel: t('general.delete'),
      destructive: true
    })
    const { error } = sure ? await dispatch(abandonAccount()) : {}
    if (error) toast(errorMessage(error))
  }

  return [
    { icon: 'logout', label: t('myPage.signOut'), onPress: () => dispatch(signOut()) },
    {
      icon: 'delete-outline',
      label: t('myPage.deleteAccount'),
      destructive: true,
      onPress: abandon
    }
  ]
}
