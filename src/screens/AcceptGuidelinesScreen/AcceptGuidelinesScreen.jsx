import { useTranslation } from 'react-i18next'

import { useAcceptGuidelinesMutation } from '../../store/account/index.js'
import { Button, Notice, useErrorMessage } from '../../ui/index.js'
import { ActionBar } from '../components/ActionBar.jsx'
import { Screen } from '../components/Screen.jsx'
import { useNewcomerMenu } from '../components/useNewcomerMenu.js'
import { FullGuidelines } from '../GuidelinesScreen/components/FullGuidelines.jsx'

export function AcceptGuidelinesScreen() {
  const { t } = useTranslation()
  const errorMessage = useErrorMessage()
  const menu = useNewcomerMenu()
  const [accept, { error, isLoading }] = useAcceptGuidelinesMutation()

  const footer = (
    <ActionBar>
      {error && <Notice tone="error" message={errorMessage(error)} />}
      <Button large loading={isLoading} onPress={() => accept()}>
        {t('guidelines.accept')}
      </Button>
    </ActionBar>
  )

  return (
    <Screen
      title={t('guidelines.title')}
      subtitle={t('welcome.step', { step: 1 })}
      menu={menu}
      footer={footer}
      scroll
      padded
    >
      <FullGuidelines />
    </Screen>
  )
}
