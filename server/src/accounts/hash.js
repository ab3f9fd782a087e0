import { createHash } from 'node:crypto'

export const sha256 = text => createHash('sha256').update(text).digest()

// Eight digits alone could be found from their hash. The challenge id is stored nowhere.
export const hashCode = (challengeId, code) => sha256(`${challengeId} ${code}`)
