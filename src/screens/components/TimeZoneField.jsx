import { looseKey } from '@dialglow/rules/names'
import { timeZoneField } from '@dialglow/rules/zones'
import { uniq } from 'es-toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles/index.js'
import { countryOf, deviceTimeZone, findTimeZones } from '../../tools/timeZones.js'
import { asField } from '../../ui/forms/asField.jsx'
import { FieldFrame, ListRow, Sheet, Text, TextField, useFormat } from '../../ui/index.js'
import { useZoneName } from './useZoneName.js'

const SHOWN = 8

function ZoneRow({ timeZone, ...row }) {
  const { t } = useTranslation()
  const format = useFormat()
  const zoneName = useZoneName()
  const time = format.time(Date.now(), timeZone)
  return <ListRow title={zoneName(timeZone)} value={t('timeZone.now', { time })} {...row} />
}

function ZoneSearch({ current, onChoose }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const zoneName = useZoneName()
  const [text, setText] = useState('')

  const wellKnown = Object.keys(t('timeZone.cities', { returnObjects: true }))
  const likely = [current, deviceTimeZone(), ...wellKnown].filter(zone =>
    looseKey(zoneName(zone)).startsWith(looseKey(text))
  )
  const zones = uniq([...likely, ...(text ? findTimeZones(text) : [])])
    .slice(0, SHOWN)
    // An older phone may not know the newest zones.
    .filter(zone => timeZoneField.safeParse(zone).success)

  return (
    <>
      <TextField
        label={t('timeZone.search')}
        value={text}
        onChange={setText}
        autoCorrect={false}
        style={styles.inset}
      />
      {zones.map(zone => (
        <ZoneRow
          key={zone}
          timeZone={zone}
          description={text && countryOf(zone)}
          onPress={() => onChoose(zone)}
        />
      ))}
      {zones.length === 0 && (
        <Text quiet style={styles.inset}>
          {t('timeZone.none')}
        </Text>
      )}
    </>
  )
}

function TimeZoneControl({ label, hint, error, value, onChange, style }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const zoneName = useZoneName()
  const [choosing, setChoosing] = useState(false)
  const title = label ?? t('timeZone.label')

  function choose(timeZone) {
    setChoosing(false)
    onChange(timeZone)
  }

  return (
    <FieldFrame label={title} hint={hint} error={error} style={style}>
      <ZoneRow
        timeZone={value}
        aria-label={`${title}: ${zoneName(value)}`}
        chevron
        onPress={() => setChoosing(true)}
        style={styles.well}
      />
      <Sheet visible={choosing} title={title} onDismiss={() => setChoosing(false)}>
        <ZoneSearch current={value} onChoose={choose} />
      </Sheet>
    </FieldFrame>
  )
}

export const TimeZoneField = asField(TimeZoneControl)

const makeStyles = ({ colors, radius, space }) => ({
  well: { borderRadius: radius.medium, backgroundColor: colors.surfaceVariant },
  inset: { marginHorizontal: space * 2, marginVertical: space }
})
