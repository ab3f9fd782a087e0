import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectSessionExpired } from '../../store/session/index.js'
import { AtNight, useStyles } from '../../styles/index.js'
import { Button, Logo, Notice, Text } from '../../ui/index.js'
import { GuidelinesSummary } from '../GuidelinesScreen/components/GuidelinesSummary.jsx'
import { Channels } from './components/Channels.jsx'
import { Glow } from './components/Glow.jsx'

const WIDTH = 440

export const WelcomeScreen = props => (
  <AtNight>
    <Welcome {...props} />
  </AtNight>
)

function Welcome({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { top, bottom } = useSafeAreaInsets()
  const short = useWindowDimensions().height < 640
  const expired = useSelector(selectSessionExpired)

  return (
    <View role="main" style={[styles.screen, { paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={[styles.page, { paddingTop: top }]}>
        <View style={styles.column}>
          <View style={styles.brand}>
            <View>
              <Glow />
              <Logo size={short ? 56 : 110} />
            </View>
            <Text variant="displaySmall" role="heading" aria-level={1} maxFontSizeMultiplier={1.2}>
              {t('general.appName')}
            </Text>
            <Text quiet style={styles.tagline}>
              {t('welcome.tagline')}
            </Text>
          </View>

          <View style={styles.guidelines}>
            <GuidelinesSummary />
            <Button
              mode="text"
              onPress={() => navigation.navigate('Guidelines')}
              style={styles.readOn}
            >
              {t('guidelines.readInFull')}
            </Button>
          </View>
        </View>
      </ScrollView>

      <View style={styles.channels}>
        {expired && <Notice icon="logout" message={t('welcome.expired')} />}
        <Channels />
      </View>
    </View>
  )
}

const makeStyles = ({ colors, column, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  page: { flexGrow: 1, overflow: 'hidden' },
  column: { ...column, maxWidth: WIDTH, flexGrow: 1, padding: space * 3, paddingBottom: 0 },
  brand: {
    flexGrow: 4,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space / 2,
    paddingBottom: space * 4
  },
  tagline: { textAlign: 'center' },
  guidelines: { flexGrow: 5, gap: space },
  // Its label lines up with the summary's words.
  readOn: { alignSelf: 'flex-start', marginLeft: 28 + space / 2 },
  channels: {
    ...column,
    maxWidth: WIDTH,
    minHeight: space * 18.5,
    justifyContent: 'flex-end',
    gap: space * 1.5,
    padding: space * 3,
    paddingTop: space * 1.5
  }
})
