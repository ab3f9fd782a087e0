import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles, useTheme } from '../../../styles/index.js'
import { Button, Icon, Tag, Text, useFormat } from '../../../ui/index.js'
import { Whereabouts } from './Whereabouts.jsx'
import { Words } from './Words.jsx'

const ICONS = {
  remove: 'eye-off-outline',
  restore: 'restore',
  dismiss: 'flag-off-outline',
  suspend: 'account-lock-outline',
  lift: 'account-lock-open-outline',
  cancel: 'calendar-remove-outline',
  correct: 'pencil-outline',
  approve: 'check',
  reject: 'close'
}

export function LogEntry({ entry, onRestore }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const format = useFormat()
  const { action, targetType, target } = entry

  return (
    <View style={styles.entry}>
      <Icon name={ICONS[action]} size={22} color={colors.primary} />
      <View style={styles.body}>
        <View>
          <Text variant="titleMedium">
            {t(`moderationLog.actions.${action}`, {
              context: targetType,
              count: entry.postCount ?? 1
            })}
          </Text>
          <Text variant="bodyMedium" quiet>
            {`${entry.operatorHandle ?? t('moderationLog.formerOperator')} · ${format.dateTime(entry.createdAt)}`}
          </Text>
        </View>
        <View style={styles.target}>
          <Words words={target?.words} lines={3} />
          {Boolean(entry.reason) && <Text variant="bodyMedium">{entry.reason}</Text>}
          {target?.programId && <Whereabouts targetType={targetType} target={target} lines={2} />}
        </View>
        {Boolean(entry.restoredAt) && (
          <View style={styles.foot}>
            <Tag tone="success" icon="restore" label={t('moderationLog.restoredTag')} />
          </View>
        )}
        {onRestore && entry.restorable && (
          <View style={styles.foot}>
            <Button mode="outlined" icon="restore" onPress={onRestore}>
              {t('moderationLog.restore')}
            </Button>
          </View>
        )}
      </View>
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  entry: {
    flexDirection: 'row',
    gap: space * 1.5,
    padding: space * 2,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant
  },
  body: { flex: 1, gap: space },
  target: {
    gap: space / 4,
    paddingStart: space * 1.25,
    borderStartWidth: 2,
    borderStartColor: colors.outlineVariant
  },
  foot: { flexDirection: 'row' }
})
