import { problemsByField } from '@dialglow/rules/problems'
import { attemptAsync, identity } from 'es-toolkit'
import { useRef } from 'react'
import { get, set, useForm } from 'react-hook-form'

import { useErrorMessage, useProblemMessage } from '../messages.js'

// A form that is checked by the same schema as its route. `toInput` maps the fields to what the
// schema takes, where they differ. `fieldOfError` names the field that an error's code is about.
export function useSchemaForm(
  schema,
  defaultValues,
  { toInput = identity, fieldOfError = {} } = {}
) {
  const errorMessage = useErrorMessage()
  const problemMessage = useProblemMessage()
  const fieldError = problem => ({ type: problem.rule, message: problemMessage(problem) })

  const resolver = values => {
    const { data, error } = schema.safeParse(toInput(values))
    const errors = {}
    for (const [field, problem] of Object.entries(problemsByField(error?.issues ?? []))) {
      set(errors, field, fieldError(problem))
    }
    return { values: data ?? {}, errors }
  }
  const form = useForm({ defaultValues, resolver })

  const showRefusal = error => {
    const blamed = fieldOfError[error.code]
    if (blamed)
      return form.setError(blamed, { message: errorMessage(error) }, { shouldFocus: true })

    const placed = Object.entries(error.problems ?? {}).filter(
      ([field]) => get(form.getValues(), field) !== undefined
    )
    placed.forEach(([field, problem], index) =>
      form.setError(field, fieldError(problem), { shouldFocus: index === 0 })
    )
    if (placed.length === 0) form.setError('root.refusal', { message: errorMessage(error) })
  }

  const saving = useRef(false)
  const submit = save => async () => {
    if (saving.current) return
    saving.current = true
    await form.handleSubmit(async values => {
      const [error] = await attemptAsync(async () => save(values))
      if (error instanceof Error) console.error(error)
      if (error) showRefusal(error)
    })()
    saving.current = false
  }

  return Object.assign(form, { submit })
}
