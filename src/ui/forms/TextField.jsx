import { countCharacters } from '@dialglow/rules/text'
import { useContext, useId, useState } from 'react'
import { TextInput, View } from 'react-native'

import { useStyles, useTheme } from '../../styles/index.js'
import { Text } from '../Text.jsx'
import { asField } from './asField.jsx'
import { FieldFrame } from './FieldFrame.jsx'
import { SubmitContext } from './SubmitContext.js'
import { makeWellStyles } from './wellStyles.js'

const COUNT_FROM = 0.75

// `max` only counts. A native maxLength would cut Japanese input off in mid-composition.
function TextControl({
  label,
  hint,
  error,
  max,
  value,
  onChange,
  onFocus,
  onBlur,
  right,
  style,
  inputStyle,
  ...input
}) {
  const { colors, dark } = useTheme()
  const styles = useStyles(makeWellStyles)
  const submit = useContext(SubmitContext)
  const noteId = useId()
  const [focused, setFocused] = useState(false)

  const text = String(value ?? '')
  const length = max ? countCharacters(text) : 0
  const counter = length >= max * COUNT_FROM && (
    <Text variant="bodyMedium" quiet style={length > max && { color: colors.error }}>
      {`${length}/${max}`}
    </Text>
  )

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      noteId={noteId}
      counter={counter}
      style={style}
    >
      <View style={[styles.well, focused && styles.focused, error && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          value={text}
          onChangeText={onChange}
          onSubmitEditing={submit}
          onFocus={event => {
            setFocused(true)
            onFocus?.(event)
          }}
          onBlur={event => {
            setFocused(false)
            onBlur?.(event)
          }}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[styles.input, input.multiline && styles.multiline, inputStyle]}
          {...input}
        />
        {right}
      </View>
    </FieldFrame>
  )
}

export const TextField = asField(TextControl)
