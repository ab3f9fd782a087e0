import { useState } from 'react'

import { QueryView } from './QueryView.jsx'
import { Screen } from './Screen.jsx'

// Holds a form back until the server has answered, so that it doesn't start from an old copy.
export function WhenLoaded({ title, query, children }) {
  const [record, setRecord] = useState()
  const answer = query.isFetching || query.error?.status === 404 ? undefined : query.data
  if (answer && !record) setRecord(answer)
  if (record) return children(record)

  return (
    <Screen title={title}>
      <QueryView query={{ ...query, data: undefined, currentData: undefined }} />
    </Screen>
  )
}
