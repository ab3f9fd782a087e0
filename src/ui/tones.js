const ROLES = {
  neutral: ['surfaceVariant', 'onSurfaceVariant'],
  info: ['surfaceVariant', 'onSurface'],
  selected: ['primaryContainer', 'onPrimaryContainer'],
  warning: ['primaryContainer', 'onPrimaryContainer'],
  success: ['successContainer', 'onSuccessContainer'],
  error: ['errorContainer', 'onErrorContainer']
}

// A tone's ground, and the ink that is legible on it.
export const toneColors = (colors, tone) => ROLES[tone].map(role => colors[role])
