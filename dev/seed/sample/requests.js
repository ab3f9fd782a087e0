import { approveRequest, rejectRequest } from '../../../server/src/requests/queue.js'
import { voteForName } from '../../../server/src/requests/votes.js'
import { OPERATOR } from './people.js'

const REQUESTS = [
  {
    name: 'Harbour Lights Request Hour',
    note: 'Sundays, just after the forecast.',
    voters: ['harbour_watch', 'nightbaker', 'ferry_mechanic', 'lighthouse_kim']
  },
  { name: '午前四時の天気図', note: '早朝の番組です。', voters: ['朝刊くばり', 'ねむれない羊'] },
  {
    name: 'Porchlight Sessions',
    voters: ['porch_light', 'nightbaker'],
    approval: { genre: 'music', dayNote: 'Friday evenings', timeZone: 'America/New_York' }
  },
  {
    name: 'That one with the quiz',
    voters: ['nightbaker'],
    reason: 'We could not tell which show this is. Do you know its name?'
  }
]

export async function seedRequests(tx, { people }) {
  const operatorId = people[OPERATOR.handle].id
  for (const { name, note, voters, approval, reason } of REQUESTS) {
    for (const voter of voters) {
      await voteForName(tx, people[voter].id, {
        name,
        note: voter === voters[0] ? note : undefined
      })
    }
    const { id } = await tx.row('SELECT id FROM program_requests WHERE name = $1', [name])
    if (approval) await approveRequest(tx, id, operatorId, approval)
    if (reason) await rejectRequest(tx, id, operatorId, { reason })
  }
}
