import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles/index.js'
import { Notice } from '../../../ui/index.js'
import { useMeetupActions } from '../useMeetupActions.js'
import { useZonedTime } from '../../components/useZonedTime.js'

// A report hides a meetup's screen, and its Leave button with it.
export function HiddenSeat({ seat }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const when = useZonedTime().dateTime(seat.startsAt, seat.timeZone)
  const { leave, busy } = useMeetupActions(seat.id)

  return (
    <Notice
      icon="eye-off-outline"
      message={t('meetups.mine.hiddenSeat', { when })}
      actions={[{ label: t('meetups.leave.button'), loading: busy, onPress: leave }]}
      style={styles.notice}
    />
  )
}

const makeStyles = ({ space }) => ({
  notice: { marginHorizontal: space * 2, marginTop: space * 1.5 }
})
