import { omit } from 'es-toolkit'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import { useDebouncedCallback } from 'use-debounce'

import { TOUCH_TARGET, useStyles, useTheme } from '../../../styles/index.js'
import { Icon, IconButton } from '../../../ui/index.js'
import { searchPill } from '../../components/searchPill.js'

const PAUSE_MS = 150

export function SearchField({ initialText, onSearch }) {
  const { t } = useTranslation()
  const { colors, dark } = useTheme()
  const styles = useStyles(makeStyles)
  const input = useRef(null)
  const [text, setText] = useState(initialText)
  const [focused, setFocused] = useState(false)
  const search = useDebouncedCallback(onSearch, PAUSE_MS)

  function type(typed) {
    setText(typed)
    search(typed)
  }

  function clear() {
    type('')
    input.current.focus()
  }

  return (
    <View style={[styles.pill, focused && styles.focused]}>
      <Icon name="magnify" />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={t('search.field')}
        placeholder={t('search.field')}
        value={text}
        onChangeText={type}
        onSubmitEditing={search.flush}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton icon="close" size={20} label={t('general.clear')} onPress={clear} />
      )}
    </View>
  )
}

const makeStyles = theme => ({
  pill: { ...searchPill(theme), marginBottom: theme.space },
  focused: { borderColor: theme.colors.primary },
  input: {
    ...omit(theme.fonts.bodyLarge, ['lineHeight']),
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    color: theme.colors.onSurface,
    // The pill shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0
  }
})
