import {
  cameOnline,
  clockCompared,
  selectClockOffset,
  selectConnection,
  wentOffline
} from '../runtime/runtimeSlice.js'
import { selectToken, signedOut } from '../session/sessionSlice.js'

export const OFFLINE = { status: 0, code: 'offline', message: 'The server did not answer.' }

const SESSION_ENDED = { status: 401, code: 'unauthorized', message: 'The session has ended.' }

// Whether the same request may well succeed later.
export const isPassing = ({ status }) => [0, 408, 429].includes(status) || status >= 500

// Every call to the server goes through here. Resolves with `{ data }` or `{ error }`, and notes
// what the answer says about the connection, the server's clock and the session.
export const request =
  ({ method = 'GET', ...call }) =>
  async (dispatch, getState, { api }) => {
    const token = selectToken(getState())
    const connection = selectConnection(getState())
    const sentAt = Date.now()
    const answer = await api.request({ method, token, ...call }).catch(() => null)

    const answered = answer !== null && !isFromGateway(answer)
    // A request from before the connection last changed is old news, and would make it flap.
    if (answered !== connection.online && connection === selectConnection(getState())) {
      dispatch(answered ? cameOnline() : wentOffline())
    }
    if (!answered) return { error: { ...OFFLINE, retryAfter: answer?.retryAfter } }

    const { status, body, retryAfter, serverTime } = answer
    if (serverTime) dispatch(compareClocks(serverTime, sentAt))

    // What was read for one account must not reach the next.
    if (token && token !== selectToken(getState())) {
      return status === 204 ? { data: null } : { error: SESSION_ENDED }
    }
    if (status < 400) return { data: body ?? null }
    if (status === 401 && token) dispatch(signedOut({ expired: true }))
    const { error, ...beside } = body ?? {}
    return { error: { code: 'unknown', ...beside, ...error, status, retryAfter } }
  }

// A proxy answers like this for a server that is down.
const isFromGateway = ({ status, body }) => [502, 503, 504].includes(status) && !body?.error

// The server read its clock at some time during the request, and dropped the milliseconds. An
// offset that fits those bounds is left alone, so a slow answer can't spoil a good one.
const compareClocks = (serverTime, sentAt) => (dispatch, getState) => {
  const least = serverTime - Date.now()
  const most = serverTime + 1000 - sentAt
  const offset = selectClockOffset(getState())
  if (offset < least - 1000 || offset > most + 1000) {
    dispatch(clockCompared(Math.round((least + most) / 2)))
  }
}
