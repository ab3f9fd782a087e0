import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useCreateMeetupMutation } from '../../store/meetups/index.js'
import { useAskForNotifications } from '../../store/notifications/index.js'
import { useStyles } from '../../styles/index.js'
import { Card, CheckField, SectionTitle } from '../../ui/index.js'
import { FormScreen } from '../components/FormScreen.jsx'
import { MeetupFields } from './components/MeetupFields.jsx'
import { SafetyGuidelines } from './components/SafetyGuidelines.jsx'
import { useMeetupForm } from './useMeetupForm.js'

export function CreateMeetupScreen({ navigation, route }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const form = useMeetupForm()
  const [createMeetup] = useCreateMeetupMutation()
  const askForNotifications = useAskForNotifications()

  async function create(plan) {
    const { id } = await createMeetup({ programId: route.params.programId, ...plan }).unwrap()
    askForNotifications()
    navigation.replace('Meetup', { meetupId: id })
  }

  return (
    <FormScreen
      title={t('meetups.create.title')}
      form={form}
      onSubmit={create}
      submitLabel={t('meetups.create.action')}
    >
      <MeetupFields form={form} />
      <View style={styles.safety}>
        <SectionTitle flush>{t('meetupSafety.title')}</SectionTitle>
        <Card flush style={styles.guidelines}>
          <SafetyGuidelines />
        </Card>
        <CheckField form={form} name="safetyAccepted" label={t('meetupSafety.confirm')} />
      </View>
    </FormScreen>
  )
}

const makeStyles = ({ space }) => ({
  safety: { gap: space * 1.5, marginTop: space },
  guidelines: { paddingVertical: space * 0.75 }
})
