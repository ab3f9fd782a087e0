import { REJECTION_REASON_MAX, rejectionInput } from '@dialglow/rules/requests'
import { useTranslation } from 'react-i18next'

import { useRejectRequestMutation } from '../../store/requests/index.js'
import { TextField, useSchemaForm } from '../../ui/index.js'
import { DecisionForm } from './components/DecisionForm.jsx'

export function RejectRequestScreen({ route }) {
  const { t } = useTranslation()
  const form = useSchemaForm(rejectionInput, { reason: '' })
  const [reject] = useRejectRequestMutation()

  return (
    <DecisionForm verb="reject" requestId={route.params.requestId} form={form} decide={reject}>
      <TextField
        form={form}
        name="reason"
        label={t('requestQueue.reject.reason')}
        hint={t('requestQueue.reject.reasonHint')}
        max={REJECTION_REASON_MAX}
        multiline
      />
    </DecisionForm>
  )
}
