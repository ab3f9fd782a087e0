import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useGetShelfQuery } from '../../../store/programs/index.js'
import { useServerNow } from '../../../store/runtime/index.js'
import { useStyles } from '../../../styles/index.js'
import { Button, Card } from '../../../ui/index.js'
import { OnAirRow } from '../../components/OnAirRow.jsx'

const SHOWN = 3
const CHECK_EVERY_MS = 30_000

export function OnAirNow() {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const navigation = useNavigation()
  const now = useServerNow()
  const { data } = useGetShelfQuery('onair', {
    pollingInterval: useIsFocused() ? CHECK_EVERY_MS : 0,
    skipPollingIfUnfocused: true
  })

  // The list may be the device's copy from last night.
  const programs = data?.items.filter(({ endsAt }) => Date.parse(endsAt) > now) ?? []
  if (programs.length === 0) return null

  return (
    <Card flush role="group" aria-label={t('programLists.onair.title')} style={styles.card}>
      {programs.slice(0, SHOWN).map(program => (
        <OnAirRow key={program.id} program={program} style={styles.row} />
      ))}
      {programs.length > SHOWN && (
        <Button mode="text" onPress={() => navigation.navigate('ProgramList', { list: 'onair' })}>
          {t('home.moreOnAir')}
        </Button>
      )}
    </Card>
  )
}

const makeStyles = ({ space }) => ({
  card: { marginTop: space * 1.5, marginHorizontal: space * 2 },
  row: { paddingLeft: space * 1.5 }
})
