import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

// Words a problem from the rules, or from a 400, in the listener's language.
export function useProblemMessage() {
  const { t } = useTranslation()
  return useCallback(
    problem => t([`problems.${problem.rule}`, 'problems.invalid'], { replace: problem }),
    [t]
  )
}

// Words an error from the API.
export function useErrorMessage() {
  const { t } = useTranslation()
  const problemMessage = useProblemMessage()

  return useCallback(
    error => {
      const [problem] = Object.values(error?.problems ?? {})
      if (problem) return problemMessage(problem)
      const fallback = error?.status >= 500 ? 'errors.server' : 'errors.unknown'
      const replace = { ...error, wait: waitInWords(t, error?.retryAfter) }
      return t([`errors.${error?.code}`, fallback], { replace })
    },
    [t, problemMessage]
  )
}

function waitInWords(t, seconds) {
  if (!(seconds > 60)) return t('time.wait.moment')
  if (seconds <= 3540) return t('time.wait.minutes', { count: Math.ceil(seconds / 60) })
  return t('time.wait.hours', { count: Math.ceil(seconds / 3600) })
}
