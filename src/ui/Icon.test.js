import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json'

import { captures, sourceOf } from '../../test/app/source.js'

test('every icon that a screen names is in the icon font', () => {
  const icons = captures(
    sourceOf('src', 'platform'),
    /(?:\b(?:icon|activeIcon): '|\bicon="|<Icon\s+name=")([\w-]+)/g
  )
  expect(icons).toContain('arrow-left')
  expect(icons.filter(icon => !(icon in glyphs))).toEqual([])
})
