import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'

import { TOUCH_TARGET, useStyles, useTheme } from '../../styles/index.js'
import { IconButton } from '../IconButton.jsx'
import { Text } from '../Text.jsx'
import { Touchable } from '../Touchable.jsx'
import { useWindowInsets } from './OverlayContext.js'

const READING_MS = 5000
const DECIDING_MS = 9000
// Clears the tab bar and the composer.
const LIFT = 84

// A plain one lets taps through, so that it never stands between a thumb and a reaction.
export function Toast({ text, action, onDismiss }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const insets = useWindowInsets()

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text)
    const timer = setTimeout(onDismiss, action ? DECIDING_MS : READING_MS)
    return () => clearTimeout(timer)
  }, [text, action, onDismiss])

  const act = () => {
    onDismiss()
    action.onPress()
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.stage,
        { bottom: insets.bottom + LIFT, pointerEvents: action ? 'auto' : 'none' }
      ]}
    >
      <View role="alert" style={styles.toast}>
        <Text variant="bodyMedium" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <Text variant="labelLarge" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
        {action && (
          <IconButton
            icon="close"
            size={20}
            label={t('general.hideToast')}
            color={colors.inverseOnSurface}
            onPress={onDismiss}
          />
        )}
      </View>
    </KeyboardStickyView>
  )
}

const makeStyles = ({ colors, column, radius, space }) => ({
  stage: { ...column, position: 'absolute', maxWidth: 480, paddingHorizontal: space * 2 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.medium,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 3px 12px rgba(0, 0, 0, 0.3)'
  },
  text: {
    flex: 1,
    paddingHorizontal: space * 2,
    paddingVertical: space * 1.75,
    color: colors.inverseOnSurface
  },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space
  },
  actionLabel: { color: colors.inversePrimary }
})
