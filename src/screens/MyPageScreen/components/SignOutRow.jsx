import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { signOut } from '../../../store/account/index.js'
import { selectDraftCount } from '../../../store/drafts/index.js'
import { ListRow, useConfirm } from '../../../ui/index.js'

export function SignOutRow({ address }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const confirm = useConfirm()
  const count = useSelector(selectDraftCount)

  const askAboutDrafts = () =>
    confirm({
      title: t('myPage.unsent.title', { count }),
      message: t('myPage.unsent.message', { count }),
      confirmLabel: t('myPage.unsent.confirm'),
      cancelLabel: t('myPage.unsent.cancel'),
      destructive: true
    })

  const leave = async () => {
    if (count === 0 || (await askAboutDrafts())) dispatch(signOut())
  }

  return <ListRow icon="logout" title={t('myPage.signOut')} description={address} onPress={leave} />
}
