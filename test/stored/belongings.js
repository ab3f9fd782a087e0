// One of everything that people store, and where each of them finds it again.
import { randomUUID } from 'node:crypto'

import { clientFor } from '../support/client.js'
import { ask, decide, hostMeetup, ok, openRoom, report, say } from '../safety/scenes.js'

export async function storeBelongings(server) {
  const [ann, bob, cy, operator] = await server.listeners([
    { handle: 'ねむれない羊', language: 'ja' },
    { handle: 'cab_42', phone: '+447700900123' },
    { handle: 'heckler_99' },
    { handle: 'night_desk', role: 'operator' }
  ])
  const slot = { weekdays: [6], startTime: '25:00', durationMinutes: 90 }
  const episode = await openRoom(ann, { name: '夜更かし喫茶室', dayNote: '土曜の深夜' })
  const program = `/programs/${episode.programId}`
  const room = `/episodes/${episode.id}`
  await ok(ann.patch(program, { slot }))
  await ok(ann.patch(room, { title: 'The goat situation' }))
  await ok(bob.put(`${program}/follow`))
  await ok(bob.put('/me/device', { pushToken: randomUUID(), platform: 'ios' }))
  await ok(bob.patch('/me/notification-settings', { reactions: false }))
  await ok(bob.put('/me/handle', { handle: 'cab_43' }))

  const post = await say(ann, episode, 'こんばんは 👩‍👩‍👧‍👦')
  await say(bob, episode, 'He kept the goat.', { replyToId: post.id, moment: 750 })
  await ok(bob.put(`/posts/${post.id}/reactions/heart`))
  const { poll } = await ask(ann, episode, 'Settle it.', ['Keep it', 'Return it'])
  await ok(bob.post(`/polls/${poll.id}/vote`, { optionIndex: 1 }))

  const meetup = await hostMeetup(ann, episode.programId, { venueDetail: 'The long table' })
  await ok(bob.post(`/meetups/${meetup.id}/join`))
  await ok(bob.post('/requests', { name: 'Harbour Lights', note: 'After the forecast.' }))

  const spam = await report(ann, 'post', await say(cy, episode, 'Cheap headphones'))
  await report(ann, 'post', await say(cy, episode, 'Only idiots listen'), { note: 'Every week.' })
  await ok(decide(operator, spam, 'suspend', { reason: 'Advertising.', removeContent: true }))
  await ok(bob.put(`/me/blocks/${cy.id}`))
  await server.runJobs()

  const finds = ({ token }, path, ...texts) => ({ token, path, texts })
  return [
    finds(ann, '/me', 'ねむれない羊', ann.email, '"language":"ja"'),
    finds(bob, '/me', 'cab_43', '+447700900123'),
    finds(cy, '/me', '"status":"suspended"', 'Advertising.'),
    finds(bob, '/programs?q=喫茶', '夜更かし喫茶室'),
    finds(
      bob,
      program,
      '土曜の深夜',
      '"startTime":"25:00"',
      '"following":true',
      '"followerCount":1'
    ),
    finds(bob, room, 'The goat situation', episode.startAt),
    finds(
      bob,
      `${room}/posts`,
      post.text,
      '"myReactions":["heart"]',
      '"myVote":1',
      '"counts":[0,1]'
    ),
    finds(ann, `${room}/posts?fromMoment=750&toMoment=750`, 'He kept the goat.', post.id),
    finds(cy, `${room}/posts`, '"status":"removed"'),
    finds(ann, `${room}/heatmap`, '"count":1'),
    finds(ann, `${room}/highlights`, post.text),
    finds(bob, `/meetups/${meetup.id}`, meetup.title, 'The long table', '"attendeeCount":2'),
    finds(bob, '/me/requests', 'Harbour Lights', 'After the forecast.'),
    finds(bob, '/me/blocks', 'heckler_99'),
    finds(bob, '/me/notification-settings', '"reactions":false'),
    finds(ann, '/notifications', '"reply"', '"reaction"', '"report_reviewed"'),
    finds(operator, '/moderation/reports', 'Only idiots listen'),
    finds(operator, '/moderation/log', 'Advertising.', 'Cheap headphones')
  ]
}

export async function missingBelongings(url, belongings) {
  const missing = []
  for (const { token, path, texts } of belongings) {
    const answer = JSON.stringify((await clientFor(url, token).get(path)).body)
    missing.push(...texts.filter(text => !answer.includes(text)).map(text => `${path}: ${text}`))
  }
  return missing
}
