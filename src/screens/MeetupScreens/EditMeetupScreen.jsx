import { useNavigation } from '@react-navigation/native'
import { pickBy } from 'es-toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useEditMeetupMutation, useGetMeetupQuery } from '../../store/meetups/index.js'
import { selectUserId } from '../../store/session/index.js'
import { Notice, useToast } from '../../ui/index.js'
import { FormScreen } from '../components/FormScreen.jsx'
import { NothingHere } from '../components/NothingHere.jsx'
import { QueryView } from '../components/QueryView.jsx'
import { Screen } from '../components/Screen.jsx'
import { MeetupFields } from './components/MeetupFields.jsx'
import { useMeetupForm } from './useMeetupForm.js'

export function EditMeetupScreen({ route }) {
  const { t } = useTranslation()
  const query = useGetMeetupQuery(route.params.meetupId)
  const userId = useSelector(selectUserId)
  // The form keeps the meetup that it opened with, so a dropped cache can't take typed text along.
  const [meetup, setMeetup] = useState(null)
  if (!meetup && query.data && query.data.hostId === userId) setMeetup(query.data)

  if (meetup) return <MeetupEditor meetup={meetup} />
  return (
    <Screen title={t('meetups.edit.title')}>
      <QueryView query={query}>{() => <NothingHere />}</QueryView>
    </Screen>
  )
}

function MeetupEditor({ meetup }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const form = useMeetupForm(meetup)
  const [editMeetup] = useEditMeetupMutation()

  // Only what was changed here is sent, so a change made on another device stands.
  async function save({ safetyAccepted, ...fields }) {
    const changes = pickBy(fields, (value, name) => value !== meetup[name])
    await editMeetup({ id: meetup.id, ...changes }).unwrap()
    toast(t('meetups.edit.done'))
    navigation.popTo('Meetup', { meetupId: meetup.id })
  }

  return (
    <FormScreen title={t('meetups.edit.title')} form={form} onSubmit={save}>
      {meetup.attendeeCount > 1 && (
        <Notice icon="bell-outline" message={t('meetups.edit.notice')} />
      )}
      <MeetupFields form={form} going={meetup.attendeeCount} />
    </FormScreen>
  )
}
