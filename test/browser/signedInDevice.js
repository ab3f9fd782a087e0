import { clientFor } from '../support/client.js'

// Playwright's storage state for a browser in which this account has signed in.
export async function signedInDevice(origin, { token }) {
  const { body: user } = await clientFor(origin, token).get('/me')
  const session = {
    token: JSON.stringify(token),
    user: JSON.stringify(user),
    _persist: JSON.stringify({ version: 1, rehydrated: true })
  }
  const localStorage = [{ name: 'dialglow:session', value: JSON.stringify(session) }]
  return { cookies: [], origins: [{ origin, localStorage }] }
}
