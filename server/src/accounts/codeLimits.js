import ipaddr from 'ipaddr.js'

import { sha256 } from './hash.js'

export const EVERYONE = 'everyone'

const subjectOf = text => sha256(text).toString('base64url')

// One IPv6 subscriber holds a whole /64, so that counts as one address.
function networkOf(ip) {
  if (!ipaddr.isValid(ip)) return 'unknown'
  const address = ipaddr.process(ip)
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString()
}

export const addressSubject = ({ email, phone }) => subjectOf(email ?? phone)

// What one code costs, in the order in which the rows are locked.
export function codeLimits(address, ip, { smsDailyLimit }) {
  const to = addressSubject(address)
  const from = subjectOf(networkOf(ip))
  return [
    { kind: 'codesForAddressFromIp', subject: to + from },
    { kind: 'codesForAddress', subject: to },
    { kind: 'codesFromIp', subject: from },
    ...(address.phone ? [{ kind: 'texts', subject: EVERYONE, max: smsDailyLimit }] : [])
  ]
}
