import { CODE_MINUTES } from '@dialglow/rules/accounts'

import { selectPendingCode } from '../session/index.js'

// The code that was asked for, while it can still be used: { challengeId, request, sentAt }.
export function selectLiveCode(state) {
  const code = selectPendingCode(state)
  return Date.now() - code?.sentAt < CODE_MINUTES * 60_000 ? code : null
}
