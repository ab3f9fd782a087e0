import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { COLUMN_WIDTH, useTheme } from '../../../../styles/index.js'
import { DialCells } from './DialCells.jsx'
import { DialDrawing } from './DialDrawing.jsx'
import { DialFace } from './DialFace.jsx'
import { labelledPositions, placeOnDial } from './dialLayout.js'
import { CELL_GAP, FACE_PADDING, LABEL_WIDTH, NARROWEST_PITCH } from './dialSizes.js'
import { Needle, SeekNeedle } from './Needle.jsx'

// Late listeners add buckets for weeks, so only the pages around the one in view are drawn.
const CELLS_PER_PAGE = 30

// `second` is where the needle stands. Given `seek`, the needle can be dragged.
export function Dial({ cells, second, timeOf, onPress, seek }) {
  const { textScale } = useTheme()
  const screen = useWindowDimensions()
  const [faceWidth, setFaceWidth] = useState(Math.min(screen.width, COLUMN_WIDTH) - 26)
  const [page, setPage] = useState(0)
  const strip = useRef(null)
  const scrolled = useRef(0)

  const room = faceWidth - 2 * FACE_PADDING
  const pitch = Math.max(NARROWEST_PITCH, (room + CELL_GAP) / cells.length)
  const first = Math.max(0, page - 1) * CELLS_PER_PAGE
  const drawn = useMemo(() => cells.slice(first, (page + 2) * CELLS_PER_PAGE), [cells, first, page])
  const labelled = useMemo(
    () => new Set(labelledPositions(cells, Math.round((LABEL_WIDTH * textScale) / pitch))),
    [cells, pitch, textScale]
  )

  const x = second === null ? null : placeOnDial(cells, second) * pitch
  const needleCell = x === null ? null : Math.floor(x / pitch)
  const showNeedle = () => {
    if (x === null || (x >= scrolled.current && x <= scrolled.current + room - pitch)) return
    strip.current?.scrollTo({ x: Math.max(0, x - room / 2), animated: false })
  }
  const showNeedleEvent = useEffectEvent(showNeedle)
  // Only a move to another cell scrolls, so that a listener can look along the dial in peace.
  useEffect(() => showNeedleEvent(), [needleCell])

  const onScroll = ({ nativeEvent: { contentOffset } }) => {
    scrolled.current = contentOffset.x
    setPage(Math.max(0, Math.floor(contentOffset.x / pitch / CELLS_PER_PAGE)))
  }

  return (
    <DialFace
      onLayout={({ nativeEvent: { layout } }) => layout.width && setFaceWidth(layout.width)}
    >
      <ScrollView
        ref={strip}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={onScroll}
        onLayout={showNeedle}
        contentContainerStyle={styles.content}
      >
        <View style={{ width: cells.length * pitch }}>
          <DialDrawing cells={drawn} {...{ first, pitch, labelled }} />
          <DialCells cells={drawn} {...{ first, pitch, labelled, timeOf, onPress }} />
          {seek && <SeekNeedle second={second} pitch={pitch} {...seek} />}
          {!seek && x !== null && <Needle x={x} />}
        </View>
      </ScrollView>
    </DialFace>
  )
}

const styles = StyleSheet.create({
  content: { paddingLeft: FACE_PADDING, paddingRight: FACE_PADDING - CELL_GAP, overflow: 'hidden' }
})
