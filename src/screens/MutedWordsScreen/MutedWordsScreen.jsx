import { without } from 'es-toolkit'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useDispatch, useSelector } from 'react-redux'

import { selectMutedWords, setMutedWords } from '../../store/settings/index.js'
import { useStyles } from '../../styles/index.js'
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  Text,
  TextField,
  useSchemaForm
} from '../../ui/index.js'
import { Screen } from '../components/Screen.jsx'
import { newWordSchema, WORD_MAX } from './newWordSchema.js'

export function MutedWordsScreen() {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const dispatch = useDispatch()
  const words = useSelector(selectMutedWords)
  const form = useSchemaForm(newWordSchema(words), { word: '' })

  const keep = mutedWords => dispatch(setMutedWords(mutedWords))
  const add = form.submit(({ word }) => keep([word, ...words]))
  const {
    formState: { isSubmitSuccessful },
    reset
  } = form

  useEffect(() => {
    if (isSubmitSuccessful) reset()
  }, [isSubmitSuccessful, reset])

  return (
    <Screen title={t('mutedWords.title')}>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <Text quiet>{t('mutedWords.intro')}</Text>
        <TextField
          form={form}
          name="word"
          label={t('mutedWords.label')}
          hint={t('mutedWords.hint')}
          max={WORD_MAX}
          autoCapitalize="none"
          enterKeyHint="done"
          blurOnSubmit={false}
          onSubmitEditing={add}
          right={
            <Button mode="text" onPress={add}>
              {t('mutedWords.add')}
            </Button>
          }
        />
        {words.length === 0 ? (
          <EmptyState
            icon="volume-off"
            title={t('mutedWords.empty.title')}
            message={t('mutedWords.empty.message')}
          />
        ) : (
          <Card flush>
            {words.map(word => (
              <ListRow
                key={word}
                title={word}
                style={styles.word}
                right={
                  <IconButton
                    icon="close"
                    size={20}
                    label={t('mutedWords.remove', { word })}
                    onPress={() => keep(without(words, word))}
                  />
                }
              />
            ))}
          </Card>
        )}
      </KeyboardAwareScrollView>
    </Screen>
  )
}

const makeStyles = ({ space }) => ({
  page: { gap: space * 2.5, padding: space * 2 },
  word: { paddingVertical: space / 2, paddingRight: space / 2 }
})
