import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { Button, Sheet, TextField } from '../../../../ui/index.js'
import { useRoom } from '../RoomContext.js'
import { parseMoment } from './parseMoment.js'

export function GoToSheet({ aired, onDismiss }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { format, actions } = useRoom()
  const [typed, setTyped] = useState('')
  const [error, setError] = useState()

  const go = () => {
    const moment = parseMoment(typed)
    if (moment === null) return setError(t('along.goTo.notATime'))
    if (moment > aired) return setError(t('along.goTo.tooLate', { time: format.moment(aired) }))
    actions.seek(moment)
    onDismiss()
  }
  const type = text => {
    setTyped(text)
    setError()
  }

  return (
    <Sheet visible title={t('along.goTo.title')} onDismiss={onDismiss}>
      <View style={styles.form}>
        <TextField
          autoFocus
          autoComplete="off"
          autoCorrect={false}
          keyboardType={Platform.select({ ios: 'numbers-and-punctuation' })}
          enterKeyHint="go"
          label={t('along.goTo.label')}
          hint={t('along.goTo.hint')}
          value={typed}
          error={error}
          onChange={type}
          onSubmitEditing={go}
        />
        <Button large onPress={go}>
          {t('along.goTo.go')}
        </Button>
      </View>
    </Sheet>
  )
}

const makeStyles = ({ space }) => ({ form: { gap: space * 2, paddingHorizontal: space * 2 } })
