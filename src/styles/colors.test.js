import { flattenObject, upperFirst } from 'es-toolkit'
import { MD3LightTheme } from 'react-native-paper'

import { darkColors, lightColors, tintFor } from './colors.js'

// As WCAG defines them.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function isLegible(...pair) {
  const levels = pair.map(hex => luminance(hex) + 0.05)
  return Math.max(...levels) / Math.min(...levels) >= 4.5
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors]
])('the %s theme', (name, colors) => {
  test('leaves none of Paper’s own colours to show', () => {
    expect(Object.keys(flattenObject(colors))).toEqual(
      expect.arrayContaining(Object.keys(flattenObject(MD3LightTheme.colors)))
    )
  })

  test('has text that can be read on each of its grounds', () => {
    const partners = Object.keys(colors)
      .map(ground => [ground, `on${upperFirst(ground)}`])
      .filter(([, ink]) => colors[ink]?.startsWith('#'))
    const anywhere = ['background', 'surface', 'surfaceVariant', 'primaryContainer'].flatMap(
      ground =>
        ['onSurface', 'onSurfaceVariant', 'primary', 'error', 'success'].map(ink => [ground, ink])
    )
    const pairs = [
      ...partners,
      ...anywhere,
      ['header', 'onHeaderQuiet'],
      ['inverseSurface', 'inversePrimary'],
      ['errorContainer', 'error']
    ]
    expect(pairs.filter(([ground, ink]) => !isLegible(colors[ground], colors[ink]))).toEqual([])
  })
})

test('a white initial can be read on every avatar', () => {
  expect([...'abcdefg'].map(tintFor).filter(tint => !isLegible(tint, '#FFFFFF'))).toEqual([])
})
