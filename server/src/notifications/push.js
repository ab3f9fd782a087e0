import { linksOf } from '@dialglow/rules/notifications'
import { groupBy, withTimeout } from 'es-toolkit'

import { devicesToAlert } from './devices.js'
import { readDelivery } from './read.js'

// A push passes through a third party and shows on a locked screen, where muted words are not
// known. So it holds no handle and nothing that a listener posted.
const WORDING = {
  en: {
    reply: 'Someone replied to your post.',
    reaction: 'Your post has new reactions.',
    on_air: 'On air now. Come and listen together.',
    program_posts: 'There are new posts.',
    meetup_changed: 'A meetup you joined has changed.',
    meetup_cancelled: 'A meetup you joined was cancelled.',
    meetup_removed: 'You are no longer on the list for a meetup.',
    meetup_reminder: 'Your meetup is coming up.',
    request_approved: 'The program you asked for is here.',
    request_rejected: 'There is an answer to your request.',
    report_reviewed: 'We have reviewed your report.'
  },
  ja: {
    reply: 'あなたの投稿に返信がありました。',
    reaction: 'あなたの投稿にリアクションがつきました。',
    on_air: '放送が始まりました。一緒に聴きましょう。',
    program_posts: '新しい投稿があります。',
    meetup_changed: '参加予定のオフ会に変更がありました。',
    meetup_cancelled: '参加予定のオフ会が中止になりました。',
    meetup_removed: 'オフ会への参加が取り消されました。',
    meetup_reminder: 'オフ会が近づいています。',
    request_approved: 'リクエストした番組が追加されました。',
    request_rejected: 'リクエストの結果が届いています。',
    report_reviewed: '通報の確認が終わりました。'
  }
}

const SEND_TIMEOUT_MS = 10_000

export async function pushDelivery({ db, push, log }, deliveryId) {
  if (!push) return
  const devicesOf = groupBy(await devicesToAlert(db, deliveryId), device => device.userId)
  const delivery = await readDelivery(db, deliveryId, userId => userId in devicesOf)

  const outcomes = await Promise.allSettled(
    delivery.flatMap(({ userId, notification }) =>
      devicesOf[userId].map(({ pushToken, platform, language }) =>
        withTimeout(
          () =>
            push.send({
              pushToken,
              platform,
              title: notification.programName ?? 'Dialglow',
              body: WORDING[language][notification.type],
              data: linksOf(notification)
            }),
          SEND_TIMEOUT_MS
        )
      )
    )
  )
  // Trying the job again would alert everyone else twice.
  const failed = outcomes.filter(({ status }) => status === 'rejected')
  if (failed.length > 0) log.warn(`${failed.length} of ${outcomes.length} pushes failed`)
}
