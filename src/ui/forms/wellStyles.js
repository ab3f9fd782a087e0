import { omit } from 'es-toolkit'

// The filled well that text, picker and date fields share.
export const makeWellStyles = ({ colors, fonts, radius, space }) => ({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.medium,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    // On iOS a line height pushes one line of input off centre.
    ...omit(fonts.bodyLarge, ['lineHeight']),
    flex: 1,
    minWidth: 0,
    minHeight: space * 6,
    paddingHorizontal: space * 1.5,
    borderWidth: 0,
    borderRadius: radius.medium - 2,
    color: colors.onSurface,
    backgroundColor: colors.surfaceVariant
  },
  multiline: {
    minHeight: fonts.bodyLarge.lineHeight * 4 + space * 3,
    paddingTop: space * 1.5,
    paddingBottom: space * 1.5,
    lineHeight: fonts.bodyLarge.lineHeight,
    textAlignVertical: 'top'
  }
})
