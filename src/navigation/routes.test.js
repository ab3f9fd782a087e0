import { difference } from 'es-toolkit'

import { captures, sourceOf } from '../../test/app/source.js'

test('no button leads to a screen that doesn’t exist', () => {
  const screens = captures(sourceOf('src/navigation'), /'([A-Z]\w+)'/g)
  const destinations = captures(
    sourceOf('src/screens'),
    /(?:\b(?:navigate|navigation\.\w+|leadsTo)\(|\bscreen: )\s*'([A-Z]\w+)'/g
  )
  expect(destinations).toContain('MutedWords')
  expect(difference(destinations, screens)).toEqual([])
})
