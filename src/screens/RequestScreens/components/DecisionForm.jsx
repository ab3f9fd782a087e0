import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useGetQueuedRequestQuery } from '../../../store/requests/index.js'
import { useToast } from '../../../ui/index.js'
import { FormScreen } from '../../components/FormScreen.jsx'
import { FormSkeleton } from '../../components/FormSkeleton.jsx'
import { QueryView } from '../../components/QueryView.jsx'
import { Screen } from '../../components/Screen.jsx'
import { RequestCard } from './RequestCard.jsx'
import { VoterNote } from './VoterNote.jsx'

// The request stays in view above the fields, since its notes often say when the show airs.
export function DecisionForm({ verb, requestId, form, decide, children }) {
  const { t } = useTranslation()
  const toast = useToast()
  const navigation = useNavigation()
  const query = useGetQueuedRequestQuery(requestId)
  const request = query.currentData
  const title = t(`requestQueue.${verb}.title`)

  async function submit(values) {
    await decide({ id: requestId, ...values }).unwrap()
    toast(t(`requestQueue.${verb}.done`))
    navigation.popTo('RequestQueue')
  }

  if (!request) {
    return (
      <Screen title={title}>
        <QueryView query={query} skeleton={<FormSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    )
  }
  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={submit}
      submitLabel={t(`requestQueue.${verb}.submit`)}
      destructive={verb === 'reject'}
    >
      <RequestCard request={request}>
        {request.notes.map(note => (
          <VoterNote key={note.id} note={note} />
        ))}
      </RequestCard>
      {children}
    </FormScreen>
  )
}
