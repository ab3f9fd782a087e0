import { problemsByField } from '@dialglow/rules/problems'
import { identity } from 'es-toolkit'
import { get, set, useForm } from 'react-hook-form'

import { useErrorMessage, useProblemMessage } from '../messages.js'

// A form that is checked by the same schema as its route. `toInput` maps the fields to what the
// schema takes, where they differ.
export function useSchemaForm(schema, defaultValues, { toInput = identity } = {}) {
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
    const placed = Object.entries(error.problems ?? {}).filter(
      ([field]) => get(form.getValues(), field) !== undefined
    )
    placed.forEach(([field, problem], index) =>
      form.setError(field, fieldError(problem), { shouldFocus: index === 0 })
    )
    if (placed.length === 0) form.setError('root.refusal', { message: errorMessage(error) })
  }

  const submit = save =>
    form.handleSubmit(async values => {
      try {
        await save(values)
      } catch (error) {
        if (error instanceof Error) console.error(error)
        showRefusal(error)
      }
    })

  return Object.assign(form, { submit })
}
