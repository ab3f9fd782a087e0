import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { AtNight, useStyles } from '../../styles/index.js'
import { EmptyState } from '../../ui/index.js'

export const CrashScreen = ({ resetErrorBoundary }) => (
  <AtNight>
    <Apology onRestart={() => resetErrorBoundary()} />
  </AtNight>
)

function Apology({ onRestart }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="radio-off"
          title={t('frame.crash.title')}
          message={t('frame.crash.message')}
          actions={[{ label: t('frame.crash.restart'), icon: 'restart', onPress: onRestart }]}
        />
      </ScrollView>
    </SafeAreaView>
  )
}

const makeStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 }
})
