import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Button } from '../../../ui/index.js'
import { RequestCard } from './RequestCard.jsx'
import { VoterNote } from './VoterNote.jsx'

const DECISIONS = [
  { verb: 'reject', screen: 'RejectRequest', mode: 'outlined' },
  { verb: 'approve', screen: 'ApproveRequest', mode: 'tonal' }
]

export function QueuedRequestCard({ request }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const navigation = useNavigation()
  const open = screen => () => navigation.navigate(screen, { requestId: request.id })

  return (
    <RequestCard inList request={request}>
      {request.notes.map(note => (
        <VoterNote key={note.id} note={note} />
      ))}
      {request.moreNotes && (
        <Button mode="text" onPress={open('RequestNotes')} style={styles.more}>
          {t('requestQueue.allNotes')}
        </Button>
      )}
      <View style={styles.decisions}>
        {DECISIONS.map(({ verb, screen, mode }) => (
          <Button
            key={verb}
            mode={mode}
            aria-label={`${t(`requestQueue.${verb}.verb`)}: ${request.name}`}
            onPress={open(screen)}
            style={styles.decision}
          >
            {t(`requestQueue.${verb}.verb`)}
          </Button>
        ))}
      </View>
    </RequestCard>
  )
}

const makeStyles = ({ space }) => ({
  more: { alignSelf: 'flex-start', marginVertical: -space },
  decisions: { flexDirection: 'row', gap: space },
  decision: { flex: 1, paddingHorizontal: space }
})
