import { useFormState } from 'react-hook-form'

import { Notice } from '../Notice.jsx'

// Why a form was refused, when no one field is to blame.
export function FormError({ form }) {
  const { errors } = useFormState({ control: form.control })
  const error = errors.root?.refusal ?? errors.root ?? errors.body
  return error?.message ? <Notice tone="error" message={error.message} /> : null
}
