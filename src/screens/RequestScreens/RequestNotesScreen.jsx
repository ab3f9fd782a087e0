import { useTranslation } from 'react-i18next'

import {
  useGetQueuedRequestQuery,
  useListRequestNotesInfiniteQuery
} from '../../store/requests/index.js'
import { useStyles } from '../../styles/index.js'
import { EmptyState } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { Screen } from '../components/Screen.jsx'
import { VoterNote } from './components/VoterNote.jsx'

export function RequestNotesScreen({ route }) {
  const { requestId } = route.params
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { data: request } = useGetQueuedRequestQuery(requestId)
  const notes = useListRequestNotesInfiniteQuery(requestId)

  return (
    <Screen title={t('requestQueue.notes')} subtitle={request?.name}>
      <PagedList
        query={notes}
        renderItem={({ item }) => <VoterNote note={item} style={styles.note} />}
        empty={<EmptyState icon="note-text-outline" title={t('requestQueue.noNotes')} />}
      />
    </Screen>
  )
}

const makeStyles = ({ space }) => ({
  note: { marginHorizontal: space * 2, marginTop: space * 2 }
})
