import { hash } from 'node:crypto'

export const sha256 = text => hash('sha256', text, 'buffer')

// Eight digits alone could be found from their hash. The challenge id is stored nowhere.
export const hashCode = (challengeId, code) => sha256(`${challengeId} ${code}`)
