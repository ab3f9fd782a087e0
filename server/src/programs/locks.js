// Both come before any row of requests, episodes or programs, the name first.
const lock = (tx, key) => tx.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key])

// Held while a program or a request takes a name.
export const lockName = (tx, nameNormalized) => lock(tx, `name:${nameNormalized}`)

// Held while a program's zone, slot or episodes change, since each is worked out from the others.
export const lockSchedule = (tx, programId) => lock(tx, `schedule:${programId}`)
