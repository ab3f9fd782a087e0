import { ScrollView, View } from 'react-native'

import { useStyles } from '../../src/styles/index.js'
import { Backdrop, Button, Text } from '../../src/ui/index.js'

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer
}) {
  const styles = useStyles(makeStyles)
  const cancel = () => onAnswer(false)

  return (
    <Backdrop label={title} onDismiss={cancel} style={styles.stage}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text variant="titleLarge" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? <Text quiet>{message}</Text> : null}
        <View style={styles.answers}>
          <Button mode="text" onPress={cancel}>
            {cancelLabel}
          </Button>
          <Button destructive={destructive} onPress={() => onAnswer(true)}>
            {confirmLabel}
          </Button>
        </View>
      </ScrollView>
    </Backdrop>
  )
}

const makeStyles = ({ colors, column, space }) => ({
  stage: { justifyContent: 'center', padding: space * 2.5 },
  dialog: {
    ...column,
    maxWidth: 400,
    flexGrow: 0,
    borderRadius: space * 3,
    backgroundColor: colors.elevation.level3
  },
  content: { gap: space * 1.25, padding: space * 3 },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space,
    marginTop: space * 1.5
  }
})
