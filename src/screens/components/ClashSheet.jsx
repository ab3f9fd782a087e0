import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/index.js'
import { Button, Sheet, Text } from '../../ui/index.js'

// Says that what a form would create is already there. The form waits beneath it, as it was.
export function ClashSheet({ title, message, onDismiss, children }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  return (
    <Sheet visible title={title} onDismiss={onDismiss}>
      <View style={styles.body}>
        <Text quiet>{message}</Text>
        {children}
        <Button mode="text" onPress={onDismiss}>
          {t('frame.unsaved.keep')}
        </Button>
      </View>
    </Sheet>
  )
}

const makeStyles = ({ space }) => ({ body: { gap: space * 1.5, paddingHorizontal: space * 2 } })
