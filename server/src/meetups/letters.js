// What is mailed or texted about a meetup. It can't be taken back, so it never holds the venue.

import { engineZone } from '@dialglow/rules/zones'

import { contactUser } from '../accounts/contact.js'

const WORDING = {
  en: {
    cancelled: ({ program, when }) => ({
      subject: `Cancelled: your ${program} meetup`,
      text: `Dialglow: the ${program} meetup on ${when} has been cancelled. Please don’t go to the venue.`
    }),
    moved: ({ program, when, link }) => ({
      subject: `New time or place for your ${program} meetup`,
      text: `Dialglow: the ${program} meetup you joined has a new time or place. It is on ${when}. Check the app before you set out.${link}`
    })
  },
  ja: {
    cancelled: ({ program, when }) => ({
      subject: `【中止】「${program}」のオフ会`,
      text: `【Dialglow】${when}に予定されていた「${program}」のオフ会は中止になりました。会場へは向かわないようご注意ください。`
    }),
    moved: ({ program, when, link }) => ({
      subject: `【日時・場所の変更】「${program}」のオフ会`,
      text: `【Dialglow】参加予定の「${program}」のオフ会の日時または場所が変わりました。開催は${when}です。お出かけ前にアプリでご確認ください。${link}`
    })
  }
}

const formatStart = (language, { startsAt, timeZone }) =>
  new Date(startsAt).toLocaleString(language, {
    timeZone: engineZone(timeZone),
    weekday: 'short',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short'
  })

export async function contactAttendee(app, { userId, change, meetupId, programId, ...start }) {
  const { name } = await app.db.row('SELECT name FROM programs WHERE id = $1', [programId])
  const { publicUrl } = app.settings
  const link = publicUrl ? `\n${publicUrl}/app/meetups/${meetupId}` : ''
  await contactUser(app, userId, language =>
    WORDING[language][change]({ program: name, when: formatStart(language, start), link })
  )
}
