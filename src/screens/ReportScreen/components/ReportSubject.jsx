import { skipToken } from '@reduxjs/toolkit/query'
import { useState } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { useGetMeetupQuery } from '../../../store/meetups/index.js'
import { useGetProgramQuery } from '../../../store/programs/index.js'
import { useGetProfileQuery } from '../../../store/safety/index.js'
import { selectPost } from '../../../store/timeline/index.js'
import { useStyles } from '../../../styles/index.js'
import { Avatar, Card, Text } from '../../../ui/index.js'
import { ProgramCover } from '../../components/ProgramCover.jsx'

function useSubject({ targetType, targetId, episodeId }) {
  const idIf = type => (targetType === type ? targetId : skipToken)
  const post = useSelector(state => episodeId && selectPost(state, episodeId, targetId))
  const { data: program } = useGetProgramQuery(idIf('program'))
  const { data: meetup } = useGetMeetupQuery(idIf('meetup'))
  const { data: user } = useGetProfileQuery(idIf('user'))

  if (post) return { handle: post.authorHandle, text: post.text }
  if (meetup) return { handle: meetup.hostHandle, text: meetup.title }
  if (program) return { program, text: program.dayNote }
  return user && { handle: user.handle }
}

// What is about to be reported, since a tap in a fast room can land on the wrong post. It stays as
// first seen, so the form doesn't shift when the room moves on.
export function ReportSubject(target) {
  const styles = useStyles(makeStyles)
  const found = useSubject(target)
  const [subject, setSubject] = useState(found)
  if (found && !subject) setSubject(found)
  if (!subject) return null

  const { handle, program, text } = subject
  return (
    <Card style={styles.card}>
      {program ? <ProgramCover program={program} size={40} /> : <Avatar handle={handle} />}
      <View style={styles.words}>
        <Text variant="titleMedium" numberOfLines={2}>
          {program?.name ?? handle}
        </Text>
        {Boolean(text) && (
          <Text variant="bodyMedium" numberOfLines={3}>
            {text}
          </Text>
        )}
      </View>
    </Card>
  )
}

const makeStyles = ({ space }) => ({
  card: { flexDirection: 'row', gap: space * 1.5, paddingVertical: space * 1.5 },
  words: { flex: 1, alignSelf: 'center' }
})
