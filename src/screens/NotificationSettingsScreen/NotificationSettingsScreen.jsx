import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  useChangeNotificationSettingsMutation,
  useGetNotificationSettingsQuery
} from '../../store/notifications/index.js'
import { useStyles } from '../../styles/index.js'
import { Card, SectionTitle, SwitchRow, useErrorMessage, useToast } from '../../ui/index.js'
import { QueryView } from '../components/QueryView.jsx'
import { Screen } from '../components/Screen.jsx'
import { PermissionHint } from '../components/PermissionHint.jsx'

// Each section's kinds, with their icons.
const SECTIONS = {
  posts: { replies: 'reply-outline', reactions: 'heart-outline' },
  programs: { onAir: 'access-point', programPosts: 'forum-outline' },
  meetups: { meetups: 'calendar-edit', meetupReminders: 'calendar-clock' },
  answers: { requests: 'radio', reports: 'shield-check-outline' }
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const toast = useToast()
  const errorMessage = useErrorMessage()
  const query = useGetNotificationSettingsQuery()
  const [changeSettings] = useChangeNotificationSettingsMutation()

  async function switchKind(kind, on) {
    const { error } = await changeSettings({ [kind]: on })
    if (error) toast(errorMessage(error))
  }

  return (
    <Screen title={t('notificationSettings.title')} scroll padded>
      <PermissionHint offer />
      <QueryView query={query}>
        {settings =>
          Object.entries(SECTIONS).map(([section, kinds]) => (
            <View key={section} style={styles.section}>
              <SectionTitle flush>{t(`notificationSettings.sections.${section}`)}</SectionTitle>
              <Card flush>
                {Object.entries(kinds).map(([kind, icon]) => (
                  <SwitchRow
                    key={kind}
                    icon={icon}
                    title={t(`notificationSettings.kinds.${kind}.title`)}
                    description={t(`notificationSettings.kinds.${kind}.description`)}
                    value={settings[kind]}
                    onValueChange={on => switchKind(kind, on)}
                  />
                ))}
              </Card>
            </View>
          ))
        }
      </QueryView>
    </Screen>
  )
}

const makeStyles = ({ space }) => ({ section: { gap: space } })
