// Home's search button and Search's field look alike, so that one seems to become the other.
export const searchPill = ({ colors, radius, space }) => ({
  minHeight: space * 6,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space * 1.5,
  marginTop: space * 1.75,
  marginHorizontal: space * 2,
  paddingLeft: space * 1.75,
  borderRadius: radius.full,
  borderWidth: 2,
  borderColor: colors.surfaceVariant,
  backgroundColor: colors.surfaceVariant
})
