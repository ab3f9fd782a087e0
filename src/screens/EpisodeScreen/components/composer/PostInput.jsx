import { useTranslation } from 'react-i18next'
import { Platform, TextInput } from 'react-native'

import { usePlayback } from '../../../../store/listening/index.js'
import { TOUCH_TARGET, useStyles, useTheme } from '../../../../styles/index.js'
import { useRoom } from '../RoomContext.js'

const MOST_LINES = 4
// What Safari reports for the Enter that confirms a conversion, after composing has ended.
const INPUT_METHOD_KEY = 229

export function PostInput({ isQuestion, isInvalid, onSend, ...input }) {
  const { t } = useTranslation()
  const { colors, dark, textScale } = useTheme()
  const styles = useStyles(makeStyles)
  const { episode, along, isCramped, format } = useRoom()
  const playback = usePlayback(episode.id)

  const prompt =
    along && playback
      ? t(isCramped || textScale > 1 ? 'composer.promptAtShort' : 'composer.promptAt', {
          time: format.moment(playback.moment)
        })
      : t('composer.prompt')

  // Only a browser sets `isComposing`. A phone's keyboard settles its own conversions, and then
  // submits.
  const sendOnEnter = event => {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent
    if (key !== 'Enter' || shiftKey || isComposing !== false || keyCode === INPUT_METHOD_KEY) return
    event.preventDefault()
    onSend()
  }

  return (
    <TextInput
      multiline
      rows={Platform.select({ web: 1 })}
      aria-label={t('composer.label')}
      aria-invalid={isInvalid}
      placeholder={isQuestion ? t('composer.promptQuestion') : prompt}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      enterKeyHint="send"
      submitBehavior="submit"
      onSubmitEditing={onSend}
      onKeyPress={sendOnEnter}
      style={[styles.input, isInvalid && styles.invalid]}
      {...input}
    />
  )
}

function makeStyles({ colors, fonts, space }) {
  const { lineHeight } = fonts.bodyLarge
  const padding = (TOUCH_TARGET - lineHeight) / 2 - 1
  return {
    input: {
      ...fonts.bodyLarge,
      // A phone's field grows with its text by itself.
      ...Platform.select({ web: { fieldSizing: 'content' } }),
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET,
      maxHeight: TOUCH_TARGET + (MOST_LINES - 1) * lineHeight,
      marginLeft: space / 4,
      marginRight: space * 1.25,
      paddingHorizontal: space * 2,
      paddingTop: padding,
      paddingBottom: padding,
      borderRadius: TOUCH_TARGET / 2,
      borderWidth: 1,
      borderColor: colors.surfaceVariant,
      color: colors.onSurface,
      backgroundColor: colors.surfaceVariant
    },
    invalid: { borderColor: colors.error }
  }
}
