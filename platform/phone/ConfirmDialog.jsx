import { Platform } from 'react-native'
import Dialog from 'react-native-dialog'

import { useStyles, useTheme } from '../../src/styles/index.js'

// Longer labels than this don't fit side by side.
const LETTERS_IN_A_ROW = 20

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer
}) {
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const cancel = () => onAnswer(false)

  return (
    <Dialog.Container
      visible
      useNativeDriver
      verticalButtons={confirmLabel.length + cancelLabel.length > LETTERS_IN_A_ROW}
      onBackdropPress={cancel}
      onRequestClose={cancel}
      contentStyle={styles.dialog}
    >
      <Dialog.Title role="heading">{title}</Dialog.Title>
      {message ? <Dialog.Description>{message}</Dialog.Description> : null}
      <Dialog.Button
        role="button"
        label={cancelLabel}
        color={colors.primary}
        style={styles.label}
        onPress={cancel}
      />
      <Dialog.Button
        bold
        role="button"
        label={confirmLabel}
        color={destructive ? colors.error : colors.primary}
        style={styles.label}
        onPress={() => onAnswer(true)}
      />
    </Dialog.Container>
  )
}

// On iOS it is the system's alert as it stands. Android's is older than Material 3, with small buttons.
const makeStyles = ({ colors, space }) =>
  Platform.select({
    ios: {},
    default: {
      dialog: { borderRadius: space * 3, backgroundColor: colors.elevation.level3 },
      label: { padding: space * 1.75, textTransform: 'none' }
    }
  })
