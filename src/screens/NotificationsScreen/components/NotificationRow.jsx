import { linksOf } from '@dialglow/rules/notifications'
import { compact } from 'es-toolkit'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Text, Touchable, useFormat } from '../../../ui/index.js'
import { useNotificationWording } from '../useNotificationWording.js'
import { NotificationEmblem } from './NotificationEmblem.jsx'

export const NotificationRow = memo(function NotificationRow({ notification, now, onOpen }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { headline, detail, place } = useNotificationWording()(notification)
  const age = useFormat().relative(Math.min(Date.parse(notification.createdAt), now), now)
  const unread = !notification.readAt

  return (
    <Touchable
      aria-label={compact([unread && t('notifications.unread'), headline, detail, place, age]).join(
        ', '
      )}
      onPress={() => onOpen(linksOf(notification))}
      style={[styles.row, unread && styles.unread]}
    >
      <NotificationEmblem notification={notification} />
      <View style={styles.words}>
        <Text variant={unread ? 'titleMedium' : 'bodyLarge'}>{headline}</Text>
        <Text
          variant="bodyMedium"
          quiet={!unread}
          numberOfLines={notification.postText ? 2 : undefined}
        >
          {detail}
        </Text>
        <Text variant="bodySmall" quiet numberOfLines={1}>
          {compact([age, place]).join(' · ')}
        </Text>
      </View>
      <View style={[styles.dot, unread && styles.lit]} />
    </Touchable>
  )
})

const makeStyles = ({ colors, fonts, radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space * 1.75,
    paddingHorizontal: space * 2,
    paddingVertical: space * 1.5,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant
  },
  unread: { backgroundColor: colors.surface },
  words: { flex: 1, gap: 3 },
  dot: {
    width: 10,
    height: 10,
    marginTop: (fonts.titleMedium.lineHeight - 10) / 2,
    marginLeft: -space / 2,
    borderRadius: radius.full
  },
  lit: { backgroundColor: colors.primary }
})
