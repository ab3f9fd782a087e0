import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { TOUCH_TARGET, useStyles } from '../../styles/index.js'
import { Avatar, Icon, Text, Touchable } from '../../ui/index.js'

const AVATAR = 36
export const ROW_INDENT = AVATAR + 12

// What posts and drafts share: who wrote it, a note beside the name, a menu, and the body.
export function PostFrame({ handle, note, backdrop, onAuthor, onMenu, children, ...props }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  return (
    <View role="article" style={styles.row} {...props}>
      {backdrop}
      <View style={styles.head}>
        <Touchable onPress={onAuthor} style={styles.author}>
          <Avatar handle={handle} size={AVATAR} style={styles.avatar} />
          <Text variant="titleSmall" numberOfLines={1} style={styles.handle}>
            {handle}
          </Text>
        </Touchable>
        {note}
        {onMenu && (
          <Touchable
            aria-label={t('post.menu', { handle })}
            aria-haspopup="menu"
            onPress={onMenu}
            style={styles.menu}
          >
            <Icon name="dots-horizontal" size={20} />
          </Touchable>
        )}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  )
}

const makeStyles = ({ colors, radius, space }) => ({
  row: {
    paddingHorizontal: space * 2,
    paddingBottom: space * 0.75,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    overflow: 'hidden'
  },
  head: { flexDirection: 'row', alignItems: 'center', zIndex: 1, pointerEvents: 'box-none' },
  author: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_INDENT - AVATAR,
    paddingRight: space,
    borderRadius: radius.small
  },
  avatar: { top: space },
  handle: { flexShrink: 1 },
  menu: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: 'auto',
    marginRight: -space * 1.5,
    borderRadius: radius.full
  },
  body: { marginLeft: ROW_INDENT, marginTop: -10 }
})
