import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, before, test } from 'node:test'
import { promisify } from 'node:util'

import sharp from 'sharp'

import { startServer } from '../support/server.js'

let server, folder
before(async () => {
  server = await startServer()
  folder = await mkdtemp(join(tmpdir(), 'dialglow-'))
})
after(() => Promise.all([server.close(), rm(folder, { recursive: true })]))

async function admin(...words) {
  const entry = join(import.meta.dirname, '../../server/admin.js')
  const env = { ...process.env, DATABASE_URL: server.databaseUrl }
  return (await promisify(execFile)(process.execPath, [entry, ...words], { cwd: folder, env }))
    .stdout
}

const picture = () => sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } })

test('an operator is made and unmade by handle, with no new sign-in', async () => {
  const ann = await server.listener({ handle: 'Night_Owl' })
  assert.equal(await admin('grant-operator', '@night_owl'), 'Night_Owl is now an operator.\n')
  assert.equal((await ann.get('/moderation/requests')).status, 200)
  await admin('revoke-operator', 'Night_Owl')
  assert.equal((await ann.get('/moderation/requests')).status, 403)
  await assert.rejects(admin('grant-operator', 'stranger'), { code: 1, stderr: /^Nobody has/ })
})

test('artwork is loaded by name and served as bare pixels, and each skipped file is explained', async () => {
  const png = await picture().png().toBuffer()
  const files = {
    'Dr. Midnight.JPG': await picture()
      .withExif({ IFD0: { Artist: 'Private' } })
      .jpeg()
      .toBuffer(),
    ['深夜ラジオ.png.png'.normalize('NFD')]: png,
    '!!!.png': png,
    '.DS_Store': 'x',
    'Cut Short.png': png.subarray(0, png.length - 60),
    'Dawn Chorus (1).png': png,
    'Day Shift': png,
    'Day Shift copy.png': png,
    'Dr. Midnight(1).png': png,
    'Late%20Junction.png': png,
    'Drawing.png': '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'dr_midnight.png': png,
    'notes.txt': 'x'
  }
  for (const [name, bytes] of Object.entries(files)) await writeFile(join(folder, name), bytes)
  await mkdir(join(folder, 'old'))
  const ann = await server.listener()
  await ann.post('/programs', { name: 'Dawn chorus', genre: 'music' })

  assert.deepEqual((await admin('import-artwork', folder)).trim().split('\n'), [
    'Skipped "!!!.png": no program could have that name.',
    'Skipped ".DS_Store": it is a hidden file.',
    'Skipped "Cut Short.png": it is damaged.',
    'Skipped "Drawing.png": it is not a JPEG, PNG, WebP or GIF image.',
    'Skipped "dr_midnight.png": it names the same program as "Dr. Midnight.JPG".',
    'Skipped "notes.txt": it is not a JPEG, PNG, WebP or GIF image.',
    'Skipped "old": it is a folder, so import it by itself.',
    '"Dawn chorus" exists already. To give it this cover, correct it in the app.',
    'Skipped "Day Shift copy.png": it names the same program as "Day Shift".',
    'Skipped "Dr. Midnight(1).png": it names the same program as "Dr. Midnight.JPG".',
    'Loaded 5, skipped 9.'
  ])

  const offered = async name => (await ann.get(`/artwork?name=${name}`)).body.artworkUrl
  assert.ok(await offered('深夜ﾗｼﾞｵ'))
  assert.ok(await offered('day shift'))
  assert.ok(await offered('late junction'))
  const name = 'DR MIDNIGHT'
  const program = (await ann.post('/programs', { name, genre: 'talk', useArtwork: true })).body
  assert.equal(program.artworkUrl, await offered(name))

  const response = await fetch(server.url + program.artworkUrl)
  const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata()
  assert.equal(response.headers.get('content-type'), 'image/jpeg')
  assert.deepEqual([width, height, exif], [512, 512, undefined])
})
