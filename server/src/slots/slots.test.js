import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { addDays, wallClock, weekdayOf } from '@dialglow/rules/clock'
import { WEEKDAYS } from '@dialglow/rules/slots'
import { range } from 'es-toolkit'

import { eventually } from '../../../test/support/eventually.js'
import { addProgram, MIDDAY_ZONE } from '../../../test/support/programs.js'
import { startServer } from '../../../test/support/server.js'
import { startServerProcess } from '../../../test/support/serverProcess.js'
import { setEpisodeStatus } from '../episodes/index.js'

const server = await startServer()
after(server.close)

const day = offset => addDays(wallClock(Date.now(), MIDDAY_ZONE).date, offset)
const evenings = (...offsets) => ({ weekdays: offsets.map(day).map(weekdayOf), startTime: '20:00' })
const EVERY_EVENING = { weekdays: WEEKDAYS, startTime: '20:00' }

const runSlots = () => server.runJob('open_slot_episodes')

async function withSlot(slot, timeZone = MIDDAY_ZONE) {
  const program = await addProgram(server, { slot, timeZone })
  return {
    ...program,
    set: columns => server.db.query(`UPDATE programs SET ${columns} WHERE id = $1`, [program.id]),
    saveSlot: saved => program.creator.patch(program.path, { slot: saved }),
    dates: async () => (await program.episodes()).map(episode => episode.airDate).reverse()
  }
}

test('the next episode opens when the slot is saved, and later ones a day ahead', async () => {
  const weekly = await withSlot(evenings(5))
  const nightly = await withSlot(EVERY_EVENING)
  const onAir = await withSlot({ weekdays: WEEKDAYS, startTime: '10:00', durationMinutes: 360 })
  await runSlots()
  assert.deepEqual(await weekly.dates(), [day(5)])
  assert.deepEqual(await nightly.dates(), [day(0)])
  assert.deepEqual(await onAir.dates(), [day(0), day(1)])
})

for (const [timeZone, startTime, starts] of [
  ['Asia/Tokyo', '25:00', { '2025-03-22': '03-22T16:00', '2025-03-29': '03-29T16:00' }],
  ['Europe/London', '25:30', { '2025-03-29': '03-30T01:30', '2025-04-05': '04-06T00:30' }],
  ['Europe/London', '25:30', { '2025-10-25': '10-26T00:30', '2025-11-01': '11-02T01:30' }],
  ['America/New_York', '26:30', { '2025-03-08': '03-09T07:30', '2025-03-15': '03-16T06:30' }],
  ['America/New_York', '25:30', { '2025-11-01': '11-02T05:30', '2025-11-08': '11-09T06:30' }]
]) {
  const [from, to] = Object.keys(starts)
  test(`Saturday ${startTime} in ${timeZone} has one episode on ${from} and one on ${to}`, async () => {
    const { id, set } = await withSlot({ weekdays: [6], startTime }, timeZone)
    await set(`slot_next_at = '${from}'`)
    await Promise.all([runSlots(), runSlots()])
    const opened = await server.db.rows(
      'SELECT air_date, start_at FROM episodes WHERE program_id = $1 AND air_date <= $2 ORDER BY 1',
      [id, to]
    )
    assert.deepEqual(
      opened.map(one => [one.airDate, one.startAt.slice(5, 16)]),
      Object.entries(starts)
    )
  })
}

test('a slot never doubles an episode added by hand, under either name for its night', async () => {
  for (const byHand of [
    { airDate: day(3), startTime: '24:30' },
    { airDate: day(4), startTime: '01:00' }
  ]) {
    const program = await withSlot(null)
    const added = await program.addEpisode(byHand)
    await program.saveSlot({ ...evenings(3), startTime: '25:00' })
    assert.deepEqual(await program.episodes(), [added])
  }
})

test('a slot never brings back an episode that was removed or moved', async () => {
  const [removed, moved] = [await withSlot(evenings(3)), await withSlot(evenings(3))]
  const [[toRemove], [toMove]] = [await removed.episodes(), await moved.episodes()]
  await server.db.transaction(tx => setEpisodeStatus(tx, toRemove.id, 'removed'))
  await moved.creator.patch(`/episodes/${toMove.id}`, { airDate: day(4) })

  for (const program of [removed, moved]) {
    await program.saveSlot(null)
    await program.saveSlot({ ...evenings(3), startTime: '21:00' })
  }
  assert.deepEqual([await removed.dates(), await moved.dates()], [[], [day(4)]])
})

test('the coming episode follows a corrected slot, unless people have started to talk in it', async () => {
  const program = await withSlot(evenings(3))
  const [{ id }] = await program.episodes()
  await program.saveSlot({ ...evenings(3), startTime: '21:00' })
  assert.deepEqual(
    (await program.episodes()).map(one => [one.id, one.startTime]),
    [[id, '21:00']]
  )

  await program.saveSlot(evenings(4))
  assert.deepEqual(await program.dates(), [day(4)])
  await program.saveSlot(evenings(3))
  assert.deepEqual(await program.dates(), [day(3)])

  const [coming] = await program.episodes()
  await program.creator.post(`/episodes/${coming.id}/posts`, { text: 'Can’t wait' })
  await program.saveSlot(null)
  assert.deepEqual(await program.dates(), [day(3)])
})

test('a slot rests after four weeks with no follower and no post, and wakes with either', async () => {
  const programs = await Promise.all(range(5).map(() => withSlot(null)))
  const [quiet, followed, posted, justLeft, stale] = programs
  for (const { set } of programs) {
    await set(`slot = '${JSON.stringify({ ...EVERY_EVENING, durationMinutes: 60 })}',
      slot_next_at = now() - interval '2 days', wanted_at = now() - interval '29 days'`)
  }
  await runSlots()

  await followed.creator.put(`${followed.path}/follow`)
  await posted.set(`last_post_at = now() - interval '27 days'`)
  await stale.set(`last_post_at = now() - interval '29 days'`)
  await justLeft.creator.put(`${justLeft.path}/follow`)
  await justLeft.creator.delete(`${justLeft.path}/follow`)
  await runSlots()

  for (const { dates } of [quiet, stale]) assert.deepEqual(await dates(), [])
  for (const { dates } of [followed, posted, justLeft]) assert.deepEqual(await dates(), [day(0)])
})

test('two servers that come back after days away open each missed broadcast once', async t => {
  const { id, set, dates } = await withSlot(EVERY_EVENING)
  await server.db.query(
    `UPDATE episodes SET air_date = air_date - 3, slot_date = slot_date - 3,
       start_at = start_at - interval '3 days'
     WHERE program_id = $1`,
    [id]
  )
  await set(`slot_next_at = slot_next_at - interval '3 days'`)

  const { databaseUrl } = server
  const processes = await Promise.all(range(2).map(() => startServerProcess({ databaseUrl })))
  t.after(() => Promise.all(processes.map(process => process.close())))
  const waiting = `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'open_slot_episodes'`
  await eventually(async () => !(await server.db.row(waiting)))
  assert.deepEqual(await dates(), [-3, -2, -1, 0].map(day))
})
