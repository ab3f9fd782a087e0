import { useTranslation } from 'react-i18next'
import { Modal, Pressable, View } from 'react-native'

import { useStyles } from '../../styles/index.js'

// Dims the screen behind its children and keeps the focus on them. Back, Escape or a tap outside
// dismisses it. With `inPlace` it is already in a layer of its own, and needs no modal.
export function Backdrop({ visible = true, inPlace, label, onDismiss, onClosed, style, children }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const layers = (
    <>
      <View style={[styles.stage, style]} onAccessibilityEscape={onDismiss}>
        {children}
      </View>
      <Pressable
        role="button"
        aria-label={t('general.dismissOverlay')}
        onPress={onDismiss}
        style={styles.shade}
      />
    </>
  )

  return inPlace ? (
    <View accessibilityViewIsModal style={styles.fill}>
      {layers}
    </View>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={visible}
      aria-label={label}
      onRequestClose={onDismiss}
      onDismiss={onClosed}
    >
      {layers}
    </Modal>
  )
}

const makeStyles = ({ colors }) => ({
  fill: { flex: 1 },
  stage: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  shade: { position: 'absolute', inset: 0, cursor: 'auto', backgroundColor: colors.backdrop }
})
