import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Card, SectionTitle, Text, useFormat } from '../../../ui/index.js'

export function ReasonsGiven({ reports, total }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const format = useFormat()

  return (
    <View style={styles.section}>
      <SectionTitle flush>{t('moderator.counts.reports', { count: total })}</SectionTitle>
      <Card style={styles.card}>
        {reports.map(({ id, reason, note, reporterHandle, createdAt }) => (
          <View key={id} style={styles.report}>
            <Text variant="titleSmall">{t(`report.reasons.${reason}.label`)}</Text>
            {Boolean(note) && <Text>{note}</Text>}
            <Text variant="bodyMedium" quiet>
              {`${reporterHandle ?? t('review.someone')} · ${format.relative(createdAt)}`}
            </Text>
          </View>
        ))}
        {total > reports.length && (
          <Text variant="bodyMedium" quiet>
            {t('review.moreReports', { count: total - reports.length })}
          </Text>
        )}
      </Card>
    </View>
  )
}

const makeStyles = ({ space }) => ({
  section: { gap: space * 1.25, marginTop: space * 1.5 },
  card: { gap: space * 2 },
  report: { gap: space / 4 }
})
