import { difference, flattenObject, uniq } from 'es-toolkit'

import { captures, sourceOf } from '../../test/app/source.js'
import { en } from './resources/en/index.js'
import { ja } from './resources/ja/index.js'

const entriesOf = files => files.flatMap(file => Object.entries(flattenObject(file)))
const withoutPlural = key => key.replace(/_(zero|one|other)$/, '')
const keysOf = files => uniq(entriesOf(files).map(([key]) => withoutPlural(key))).sort()

const keys = keysOf(en)
const app = sourceOf('src', 'platform')

test('everything that is said in English is said in Japanese', () => {
  expect(keysOf(ja)).toEqual(keys)
})

test('no two files word the same key', () => {
  const all = entriesOf(en).map(([key]) => key)
  expect(all.filter((key, index) => all.indexOf(key) !== index)).toEqual([])
})

test('no screen can show a key in place of its words', () => {
  const sections = uniq(keys.map(key => key.split('.')[0])).join('|')
  const named = [
    ...captures(app, /\bt\(\s*'([^']+)'/g),
    ...captures(app, new RegExp(`(?:[?:[] ?)'((?:${sections})\\.[\\w.]+)'`, 'g')),
    ...captures(app, /\bt\(\s*`([^`]+)`/g)
  ]
  const isWorded = name => {
    const pattern = new RegExp(`^${name.replace(/\${[^}]*}/g, '.+')}(\\.|$)`)
    return keys.some(key => pattern.test(key))
  }
  expect(named.length).toBeGreaterThan(100)
  expect(named.filter(name => !isWorded(name))).toEqual([])
})

test('every rule that a form can break has words of its own', () => {
  const rules = captures(app + sourceOf('rules/src'), /\bproblem\(\s*'(\w+)'/g)
  expect(
    difference(
      rules.map(rule => `problems.${rule}`),
      keys
    )
  ).toEqual([])
})

test('every conflict that the server can answer with has words of its own', () => {
  const codes = captures(sourceOf('server/src'), /ApiError\(\s*409,\s*'(\w+)'/g)
  expect(codes).toContain('handle_taken')
  // A similar name is a question, which the program form puts in its own way.
  expect(
    difference(
      codes.map(code => `errors.${code}`),
      [...keys, 'errors.similar_program']
    )
  ).toEqual([])
})
