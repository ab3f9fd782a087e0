import { memo } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'

import { DIAL, heatColor } from './dialColors.js'
import { CELL_GAP, CELL_HEIGHT, CELL_TOP, LABEL_TOP, TICK_TOP } from './dialSizes.js'

// Draws `cells`, which begin `first` cells from the dial's left end.
export const DialDrawing = memo(function DialDrawing({ cells, first, pitch, labelled }) {
  const width = pitch - CELL_GAP
  const ticks = cells
    .map((_, at) => `M${at * pitch + 0.5} ${TICK_TOP}v${labelled.has(first + at) ? 7 : 3}`)
    .join('')

  return (
    <Svg
      aria-hidden
      width={cells.length * pitch}
      height={LABEL_TOP}
      style={{ position: 'absolute', left: first * pitch }}
    >
      {cells.map((cell, at) => (
        <Cell key={cell.index} {...cell} x={at * pitch} width={width} />
      ))}
      <Path d={ticks} stroke={DIAL.ink} />
    </Svg>
  )
})

const Cell = memo(function Cell({ kind, index, intensity, x, width }) {
  if (kind === 'fold') {
    const stroke = shift => `M${x + width / 2 + shift} ${CELL_TOP + 9}l-5 ${CELL_HEIGHT - 18}`
    return (
      <Path
        d={stroke(0) + stroke(5)}
        stroke={DIAL.outline}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    )
  }
  if (kind === 'ahead') {
    return (
      <Rect
        x={x + 0.5}
        y={CELL_TOP + 0.5}
        width={width - 1}
        height={CELL_HEIGHT - 1}
        rx={4}
        fill="none"
        stroke={DIAL.outline}
        strokeDasharray="2 3"
      />
    )
  }
  return (
    <Rect
      testID={`heat ${index}`}
      x={x}
      y={CELL_TOP}
      width={width}
      height={CELL_HEIGHT}
      rx={4}
      fill={heatColor(intensity)}
      stroke={DIAL.outline}
      strokeOpacity={intensity < 0.12 ? 0.35 : 0}
    />
  )
})
