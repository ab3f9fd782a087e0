// What the device stores must open in every later release. To change a stored shape, add a step
// under the next number: `2: stored => ({ ...stored, … })`. Never edit or remove a step.
const firstShape = stored => stored

export const migrations = {
  session: { 1: firstShape },
  settings: { 1: firstShape },
  listening: { 1: firstShape },
  // When an answer of the server changes shape, the step is `() => undefined`: drop the copies.
  cache: { 1: firstShape },
  draft: { 1: firstShape },
  typing: { 1: firstShape }
}

export const latestVersion = name => Math.max(...Object.keys(migrations[name]).map(Number))
