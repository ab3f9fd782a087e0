import { View } from 'react-native'

import { useTheme } from '../styles/index.js'
import { Icon } from './Icon.jsx'
import { ListRow } from './ListRow.jsx'

export function RadioList({ label, options, value, onChange }) {
  const { colors } = useTheme()
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => {
        const chosen = option.value === value
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={chosen}
            title={option.label}
            description={option.description}
            left={
              chosen ? (
                <Icon name="radiobox-marked" color={colors.primary} />
              ) : (
                <Icon name="radiobox-blank" />
              )
            }
            onPress={() => onChange(option.value)}
          />
        )
      })}
    </View>
  )
}
