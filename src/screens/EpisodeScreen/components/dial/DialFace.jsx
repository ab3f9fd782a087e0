import { memo, useId } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { useStyles, useTheme } from '../../../../styles/index.js'
import { DIAL } from './dialColors.js'
import { LABEL_TOP } from './dialSizes.js'

// The lit glass. It is there before the counts are, so nothing moves when they come.
export function DialFace({ onLayout, children }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  return (
    <View role="group" aria-label={t('dial.title')} style={styles.glow}>
      <View style={styles.face} onLayout={onLayout}>
        <Backlight />
        {children}
      </View>
    </View>
  )
}

const Backlight = memo(function Backlight() {
  const { dark } = useTheme()
  const light = useId()
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={light} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={dark ? DIAL.nightFaceTop : DIAL.faceTop} />
          <Stop offset="1" stopColor={dark ? DIAL.nightFaceBottom : DIAL.faceBottom} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${light})`} />
    </Svg>
  )
})

const makeStyles = ({ dark, fonts, space }) => ({
  glow: {
    margin: space * 1.5,
    borderRadius: 15,
    borderWidth: 1,
    borderColor: DIAL.rim,
    ...(dark && { boxShadow: `0 0 18px ${DIAL.glow}` })
  },
  face: {
    height: LABEL_TOP + fonts.labelSmall.lineHeight + 2,
    overflow: 'hidden',
    borderRadius: 14,
    backgroundColor: DIAL.faceBottom
  }
})
