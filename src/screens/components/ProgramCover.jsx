import { range } from 'es-toolkit'
import { useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { useServices } from '../../services/ServicesContext.js'
import { tintFor, useStyles } from '../../styles/index.js'
import { monogram } from '../../tools/monogram.js'
import { Icon, Text } from '../../ui/index.js'

const INK = '#FFFFFF'
const GENRE_ICONS = {
  comedy: 'emoticon-lol-outline',
  talk: 'microphone',
  music: 'music-note',
  news: 'newspaper-variant-outline',
  sports: 'soccer',
  anime: 'creation',
  drama: 'drama-masks',
  culture: 'book-open-variant',
  other: 'radio-tower'
}

export const coverRadius = size => size * 0.14

// The artwork, over a drawn cover that shows while it loads or when there is none.
export function ProgramCover({ program: { name, genre, artworkUrl }, size }) {
  const styles = useStyles(makeStyles)
  const { api } = useServices()
  const [loadedUrl, setLoadedUrl] = useState()
  const frame = {
    width: size,
    height: size,
    borderRadius: coverRadius(size),
    backgroundColor: tintFor(name)
  }

  return (
    <View aria-hidden style={[styles.cover, frame]}>
      {(!artworkUrl || artworkUrl !== loadedUrl) && (
        <Drawing name={name} genre={genre} size={size} />
      )}
      {artworkUrl ? (
        <Image
          source={{ uri: `${api.baseUrl ?? ''}${artworkUrl}` }}
          onLoad={() => setLoadedUrl(artworkUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  )
}

// Waves spread from the genre's sign, as from a mast.
function Drawing({ name, genre, size }) {
  const styles = useStyles(makeStyles)
  const sign = { top: size * 0.065, right: size * 0.065 }
  const letters = {
    left: size * 0.1,
    bottom: size * 0.06,
    fontSize: size * 0.31,
    lineHeight: size * 0.42
  }

  return (
    <>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {range(5).map(wave => (
          <Circle
            key={wave}
            cx={84}
            cy={16}
            r={27 + wave * 16}
            fill="none"
            stroke={INK}
            strokeWidth={4}
            strokeOpacity={0.24 - wave * 0.04}
          />
        ))}
      </Svg>
      <Icon
        name={GENRE_ICONS[genre] ?? GENRE_ICONS.other}
        size={size * 0.19}
        color={INK}
        style={[styles.placed, sign]}
      />
      <Text allowFontScaling={false} style={[styles.placed, styles.letters, letters]}>
        {monogram(name)}
      </Text>
    </>
  )
}

const makeStyles = ({ faces }) => ({
  cover: { overflow: 'hidden' },
  placed: { position: 'absolute' },
  letters: { ...faces.slab, color: INK, letterSpacing: 0, userSelect: 'none' }
})
