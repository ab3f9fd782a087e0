import { tidyText } from '@dialglow/rules/text'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { EmptyState } from '../../ui/index.js'
import { Screen } from '../components/Screen.jsx'
import { SearchField } from './components/SearchField.jsx'
import { SearchResults } from './components/SearchResults.jsx'

// The text lives in the address, so that Back and a reload come to the same results.
export function SearchScreen({ navigation, route }) {
  const { t } = useTranslation()
  const text = String(route.params?.q ?? '')
  const search = useCallback(
    typed => navigation.setParams({ q: tidyText(typed) || undefined }),
    [navigation]
  )

  return (
    <Screen title={t('search.title')}>
      <SearchField initialText={text} onSearch={search} />
      {text ? (
        <SearchResults text={text} />
      ) : (
        <EmptyState
          icon="radio"
          title={t('search.promptTitle')}
          message={t('search.prompt')}
          style={styles.aboveKeyboard}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ aboveKeyboard: { flexGrow: 0 } })
