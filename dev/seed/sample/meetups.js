import { addDays, wallClock, zonedInstant } from '@dialglow/rules/clock'
import { meetupInput } from '@dialglow/rules/meetups'

import { joinMeetup } from '../../../server/src/meetups/attending.js'
import { callOffMeetup, planMeetup } from '../../../server/src/meetups/hosting.js'

const MEETUPS = [
  {
    program: 'Midnight Mailbag',
    title: 'Breakfast for the sleepless',
    inDays: 9,
    time: '10:30',
    area: 'Leeds',
    venueDetail: 'The Copper Kettle café, at the long table by the window',
    capacity: 8,
    description: 'Toast, tea and our favourite letters. Look for the small radio on the table.',
    host: 'owl_in_leeds',
    guests: ['nightbaker', 'cab_42', 'tea_at_two']
  },
  {
    program: 'Midnight Mailbag',
    title: 'An afternoon at the city farm',
    inDays: 23,
    time: '14:00',
    area: 'Bristol',
    venueDetail: 'The main gate, by the noticeboard',
    capacity: 12,
    description: 'We are going to look at a goat. Nobody is keeping it.',
    host: 'nightbaker',
    guests: ['lighthouse_kim', 'milk_round']
  },
  {
    program: 'Static & Needles',
    title: 'Record fair rummage',
    inDays: 5,
    time: '11:00',
    area: 'Glasgow',
    venueDetail: 'The steps of the market hall',
    capacity: 3,
    description: 'One hour, five pounds each, best find wins.',
    host: 'shortwave_sam',
    guests: ['moth_radio', 'attic_painter']
  },
  {
    program: 'Last Train Home',
    title: 'A walk along the old line',
    inDays: 12,
    time: '13:00',
    area: 'York',
    capacity: 10,
    description: 'Four flat miles, then cake.',
    host: 'platform_nine',
    guests: ['nightbaker'],
    cancelled: true
  },
  {
    program: '夜更かし喫茶室',
    title: '昼の喫茶室オフ',
    inDays: 16,
    time: '15:00',
    area: '東京・神保町',
    venueDetail: '喫茶こもれび 2階の奥の席',
    capacity: 6,
    description: '好きな回の話をしながらクリームソーダを飲みましょう。初参加も歓迎です。',
    host: '豆電球',
    guests: ['ねむれない羊', 'こたつ亀']
  }
]

export async function seedMeetups(tx, { people, programs }) {
  for (const { program, inDays, time, host, guests, cancelled, ...fields } of MEETUPS) {
    const { id: programId, timeZone } = programs[program]
    const date = addDays(wallClock(Date.now(), timeZone).date, inDays)
    const startsAt = zonedInstant(date, time, timeZone)
    const plan = meetupInput.parse({ ...fields, startsAt, timeZone, safetyAccepted: true })

    const { id } = await planMeetup(tx, people[host], programId, plan)
    for (const guest of guests) await joinMeetup(tx, people[guest], id)
    if (cancelled) await callOffMeetup(tx, people[host], id)
  }
}
