import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { uniq } from 'es-toolkit'

// For tests of names that only strings tie together: keys, icons and screens.
export const sourceOf = (...folders) =>
  folders
    .flatMap(folder => readdirSync(folder, { recursive: true }).map(file => join(folder, file)))
    .filter(file => /(?<!\.test)\.jsx?$/.test(file))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n')

export const captures = (text, pattern) => uniq([...text.matchAll(pattern)].map(match => match[1]))
