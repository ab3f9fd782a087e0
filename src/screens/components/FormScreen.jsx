import { useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectUser } from '../../store/session/index.js'
import { useStyles, useTheme } from '../../styles/index.js'
import { Button, FaultsContext, FormError, Notice, SubmitContext, Text } from '../../ui/index.js'
import { ActionBar } from './ActionBar.jsx'
import { Screen } from './Screen.jsx'
import { useLeaveGuard } from './useLeaveGuard.js'
import { useScrollToFault } from './useScrollToFault.js'

// The button rides above the keyboard, and the field in use scrolls clear of both.
// A `quick` form has one short field: Enter sends it, and leaving it asks nothing.
// A suspended listener is told before they type, unless the form works `whileSuspended`.
export function FormScreen({
  form,
  onSubmit,
  submitLabel,
  submitDisabled,
  destructive,
  quick,
  whileSuspended,
  children,
  ...screen
}) {
  const { t } = useTranslation()
  const { space } = useTheme()
  const styles = useStyles(makeStyles)
  const insets = useSafeAreaInsets()
  const [barHeight, setBarHeight] = useState(0)
  const { errors, isDirty, isSubmitting, submitCount } = useFormState({ control: form.control })
  const { scrollerRef, contentRef, faults } = useScrollToFault(submitCount)
  const barred = useSelector(selectUser)?.status === 'suspended' && !whileSuspended
  const disabled = submitDisabled || barred
  // The field at fault may be out of sight, and then the button would seem to do nothing.
  const { root, body, ...fieldErrors } = errors
  const pointsUp = !quick && Object.keys(fieldErrors).length > 0
  const submit = form.submit(onSubmit)

  useLeaveGuard(!quick && isDirty && !isSubmitting)

  return (
    <Screen offlineMessage={t('frame.offlineForm')} {...screen}>
      <KeyboardAwareScrollView
        ref={scrollerRef}
        bottomOffset={barHeight + space * 6}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <FaultsContext value={faults}>
            <SubmitContext value={quick && !disabled ? submit : undefined}>
              {children}
            </SubmitContext>
          </FaultsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionBar onLayout={event => setBarHeight(event.nativeEvent.layout.height)}>
          {barred ? (
            <Notice tone="error" icon="account-lock-outline" message={t('errors.suspended')} />
          ) : (
            <FormError form={form} />
          )}
          {pointsUp && (
            <Text variant="bodyMedium" style={styles.pointer}>
              {t('frame.seeAbove')}
            </Text>
          )}
          <Button
            large
            destructive={destructive}
            disabled={disabled}
            loading={isSubmitting}
            onPress={submit}
          >
            {submitLabel ?? t('general.save')}
          </Button>
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  )
}

const makeStyles = ({ colors, space }) => ({
  pointer: { textAlign: 'center', color: colors.error },
  fields: { gap: space * 2.5, paddingHorizontal: space * 2, paddingVertical: space * 2.5 }
})
