import { TOUCH_TARGET, useStyles, useTheme } from '../../styles/index.js'
import { Icon } from '../Icon.jsx'
import { Text } from '../Text.jsx'
import { Touchable } from '../Touchable.jsx'
import { asField } from './asField.jsx'
import { FieldFrame } from './FieldFrame.jsx'

function CheckControl({ ref, label, hint, error, value, onChange, style }) {
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const blankColor = error ? colors.error : colors.onSurfaceVariant

  return (
    <FieldFrame hint={hint} error={error} style={style}>
      <Touchable
        ref={ref}
        role="checkbox"
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={value ? colors.primary : blankColor}
        />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    </FieldFrame>
  )
}

export const CheckField = asField(CheckControl)

const makeStyles = ({ radius, space }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 1.5,
    borderRadius: radius.small
  },
  label: { flex: 1 }
})
