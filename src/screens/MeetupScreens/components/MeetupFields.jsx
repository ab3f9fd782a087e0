import { wallClock } from '@dialglow/rules/clock'
import {
  AREA_MAX,
  DESCRIPTION_MAX,
  MEETUP_TITLE_MAX,
  VENUE_MAX,
  startWindow
} from '@dialglow/rules/meetups'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useServerNow } from '../../../store/runtime/index.js'
import { useStyles } from '../../../styles/index.js'
import { DateField, TextField } from '../../../ui/index.js'
import { TimeZoneField } from '../../components/TimeZoneField.jsx'
import { CapacityField } from './CapacityField.jsx'

export function MeetupFields({ form, going }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const timeZone = useWatch({ control: form.control, name: 'timeZone' })
  const { earliest, latest } = startWindow(useServerNow(60_000))
  const field = name => ({ form, name, label: t(`meetups.form.${name}`) })
  const hinted = name => ({ ...field(name), hint: t(`meetups.form.${name}Hint`) })

  return (
    <>
      <TextField
        {...field('title')}
        placeholder={t('meetups.form.titleExample')}
        max={MEETUP_TITLE_MAX}
      />
      <View style={styles.start}>
        <DateField
          {...field('startsAt')}
          min={wallClock(earliest, timeZone).date}
          max={wallClock(latest, timeZone).date}
          style={styles.day}
        />
        <DateField {...field('time')} mode="time" style={styles.time} />
      </View>
      <TimeZoneField form={form} name="timeZone" />
      <TextField
        {...hinted('area')}
        placeholder={t('meetups.form.areaExample')}
        max={AREA_MAX}
        autoComplete="off"
      />
      <TextField {...hinted('venueDetail')} max={VENUE_MAX} multiline />
      <CapacityField form={form} going={going} />
      <TextField {...hinted('description')} max={DESCRIPTION_MAX} multiline />
    </>
  )
}

const makeStyles = ({ space, textScale }) => ({
  start: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space * 1.5, rowGap: space * 2.5 },
  day: { flexGrow: 3, flexShrink: 1, flexBasis: space * 20 * textScale },
  time: { flexGrow: 2, flexShrink: 1, flexBasis: space * 14 * textScale }
})
