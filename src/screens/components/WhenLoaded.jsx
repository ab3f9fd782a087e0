import { useState } from 'react'

import { FormSkeleton } from './FormSkeleton.jsx'
import { QueryView } from './QueryView.jsx'
import { Screen } from './Screen.jsx'

// Holds a form back while its record is being read, then keeps it whatever the query does next.
export function WhenLoaded({ title, query, children }) {
  const [record, setRecord] = useState()
  const answer = query.isFetching || query.error?.status === 404 ? undefined : query.data
  if (answer && !record) setRecord(answer)
  if (record) return children(record)

  return (
    <Screen title={title}>
      <QueryView
        query={{ ...query, data: undefined, currentData: undefined }}
        skeleton={<FormSkeleton />}
      />
    </Screen>
  )
}
