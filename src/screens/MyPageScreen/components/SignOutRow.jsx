import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { signOut } from '../../../store/account/index.js'
import { readDrafts, selectDraftCount } from '../../../store/drafts/index.js'
import { ListRow, useConfirm } from '../../../ui/index.js'

export function SignOutRow({ address }) {
  const { t } = useTranslation()
  const { dispatch, getState } = useStore()
  const confirm = useConfirm()

  const askAboutDrafts = count =>
    confirm({
      title: t('myPage.unsent.title', { count }),
      message: t('myPage.unsent.message', { count }),
      confirmLabel: t('myPage.unsent.confirm'),
      cancelLabel: t('myPage.unsent.cancel'),
      destructive: true
    })

  const leave = async () => {
    // Another window may have left some.
    await dispatch(readDrafts())
    const count = selectDraftCount(getState())
    if (count === 0 || (await askAboutDrafts(count))) dispatch(signOut())
  }

  return <ListRow icon="logout" title={t('myPage.signOut')} description={address} onPress={leave} />
}
