import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Tag, Text, useFormat } from '../../../ui/index.js'

export function ReportTags({ report }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const format = useFormat()

  return (
    <View style={styles.tags}>
      {report.overdue && (
        <Tag tone="error" icon="clock-alert-outline" label={t('moderator.overdue')} />
      )}
      {report.reasons.map(({ reason, count }) => {
        const label = t(`report.reasons.${reason}.label`)
        return (
          <Tag
            key={reason}
            label={count > 1 ? `${label} ×${format.count(count)}` : label}
            {...(reason === 'danger' && { tone: 'error', icon: 'alert-outline' })}
          />
        )
      })}
      <Text variant="bodyMedium" quiet style={styles.age}>
        {format.relative(report.createdAt)}
      </Text>
    </View>
  )
}

const makeStyles = ({ space }) => ({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space * 0.75 },
  age: { marginStart: 'auto' }
})
