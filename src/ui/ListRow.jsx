import { View } from 'react-native'

import { useStyles, useTheme } from '../styles/index.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

export function ListRow({
  title,
  description,
  icon,
  left,
  right,
  above,
  value,
  chevron,
  destructive,
  titleLines,
  style,
  ...props
}) {
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const rowStyle = [styles.row, props.disabled && styles.disabled, style]

  const content = (
    <>
      {icon && <Icon name={icon} color={destructive ? colors.error : colors.primary} />}
      {left}
      <View style={styles.words}>
        {above}
        <View style={styles.headline}>
          <Text
            variant="titleMedium"
            numberOfLines={titleLines}
            style={[styles.shrinks, destructive && styles.destructive]}
          >
            {title}
          </Text>
          {value != null && (
            <Text variant="bodyMedium" quiet style={styles.shrinks}>
              {value}
            </Text>
          )}
        </View>
        {description ? (
          <Text variant="bodyMedium" quiet>
            {description}
          </Text>
        ) : null}
      </View>
      {right}
      {chevron && <Icon name="chevron-right" style={styles.chevron} />}
    </>
  )

  return props.onPress ? (
    <Touchable ripple style={rowStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle} {...props}>
      {content}
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  row: {
    minHeight: space * 6.5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 1.75,
    paddingHorizontal: space * 2,
    paddingVertical: space * 1.25
  },
  disabled: { opacity: 0.5 },
  words: { flex: 1, gap: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space * 1.5
  },
  shrinks: { flexShrink: 1, maxWidth: '100%' },
  destructive: { color: colors.error },
  chevron: { marginLeft: -space, marginRight: -space / 2 }
})
