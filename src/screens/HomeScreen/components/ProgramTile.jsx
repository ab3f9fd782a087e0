import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { useServerNow } from '../../../store/runtime/index.js'
import { useStyles, useTheme } from '../../../styles/index.js'
import { Text, Touchable, useFormat } from '../../../ui/index.js'
import { ProgramCover } from '../../components/ProgramCover.jsx'
import { genreAndDay } from '../../components/ProgramRow.jsx'
import { useOpenProgram } from '../../components/useOpenProgram.js'

export const useTileSize = () => (useTheme().textScale > 1 ? 124 : 108)

// One name that wraps, even out of view, would leave a gap under its whole shelf. In large text
// most names wrap, and one line would say too little.
const useNameLines = () => (useTheme().textScale * useWindowDimensions().fontScale > 1 ? 2 : 1)

const LastPost = ({ at }) => useFormat().relative(at, useServerNow(60_000))

export const ProgramTile = memo(function ProgramTile({ program, showActivity }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const openProgram = useOpenProgram()
  const size = useTileSize()
  const nameLines = useNameLines()

  return (
    <Touchable onPress={() => openProgram(program)} style={{ width: size }}>
      <ProgramCover program={program} size={size} />
      <Text variant="titleSmall" numberOfLines={nameLines} style={styles.name}>
        {program.name}
      </Text>
      <Text variant="bodySmall" quiet numberOfLines={1} style={styles.caption}>
        {showActivity ? <LastPost at={program.lastPostAt} /> : genreAndDay(t, program)}
      </Text>
    </Touchable>
  )
})

const makeStyles = ({ fonts, space }) => ({
  name: {
    marginTop: space * 0.75,
    fontSize: fonts.titleSmall.fontSize - 0.5,
    lineHeight: fonts.titleSmall.lineHeight - 2,
    letterSpacing: 0
  },
  caption: { letterSpacing: 0 }
})
