import assert from 'node:assert/strict'

export const VENUE = 'Back room of the Copper Kettle'

export const hoursFromNow = hours => new Date(Date.now() + hours * 3_600_000).toISOString()

export const meetupPlan = fields => ({
  title: 'Coffee and the goat story',
  startsAt: hoursFromNow(72),
  timeZone: 'UTC',
  area: 'Leeds',
  venueDetail: VENUE,
  capacity: 4,
  description: 'Bring your favourite letter.',
  safetyAccepted: true,
  ...fields
})

export async function hostMeetup(host, programId, { guests = [], ...fields } = {}) {
  const { status, body } = await host.post(`/programs/${programId}/meetups`, meetupPlan(fields))
  assert.equal(status, 201, JSON.stringify(body))
  const path = `/meetups/${body.id}`
  for (const guest of guests) assert.equal((await guest.post(`${path}/join`)).status, 200)
  return { ...body, path }
}
