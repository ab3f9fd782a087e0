import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { ListRow } from '../../../ui/index.js'

const ICONS = {
  public: 'storefront-outline',
  privacy: 'lock-outline',
  adults: 'account-check-outline',
  travel: 'bus',
  money: 'hand-back-left-outline',
  hosts: 'account-star-outline',
  trouble: 'flag-outline'
}

export function SafetyGuidelines() {
  const { t } = useTranslation()
  return Object.entries(ICONS).map(([rule, icon]) => (
    <ListRow
      key={rule}
      icon={icon}
      title={t(`meetupSafety.rules.${rule}.title`)}
      description={t(`meetupSafety.rules.${rule}.text`)}
      style={styles.rule}
    />
  ))
}

const styles = StyleSheet.create({ rule: { alignItems: 'flex-start' } })
