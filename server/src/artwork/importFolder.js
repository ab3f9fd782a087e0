import { readdir, readFile, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { unescape } from 'node:querystring'

import { nameKey } from '@dialglow/rules/names'
import { programNameField } from '@dialglow/rules/programs'
import { partition } from 'es-toolkit'
import sharp from 'sharp'

const SIDE = 512
const MAX_MEGABYTES = 20
const MAX_MEGAPIXELS = 50
const FORMATS = ['jpeg', 'png', 'webp', 'gif']
const NOT_AN_IMAGE = 'it is not a JPEG, PNG, WebP or GIF image'
// Windows hides endings, which is how files come to be named "show.jpg.jpg".
const IMAGE_ENDING = /(\.(jpe?g|jfif|png|webp|gif))+\s*$/i
// What browsers and file managers add to a second file of one name.
const COPY_MARK = /( ?\((\d|copy)\)| - Copy| copy( \d)?| - コピー|のコピー\d?)+$/

class Skip extends Error {}

const skip = reason => {
  throw new Skip(reason)
}

async function readImageFile(path) {
  const unreadable = () => skip('it cannot be read')
  const entry = await stat(path).catch(unreadable)
  if (entry.isDirectory()) skip('it is a folder, so import it by itself')
  if (!entry.isFile()) skip(NOT_AN_IMAGE)
  if (entry.size === 0) skip('it is empty')
  if (entry.size > MAX_MEGABYTES * 2 ** 20) skip(`it is larger than ${MAX_MEGABYTES} MB`)
  return readFile(path).catch(unreadable)
}

// Drawn afresh, so nothing but pixels is ever served: no script, no location, no trailing data.
async function toCover(bytes) {
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true })
  const { format, width, height } = await image.metadata().catch(() => skip(NOT_AN_IMAGE))
  if (!FORMATS.includes(format)) skip(NOT_AN_IMAGE)
  if (width * height > MAX_MEGAPIXELS * 1e6) skip(`it has more than ${MAX_MEGAPIXELS} megapixels`)
  return image
    .resize(SIDE, SIDE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(() => skip('it is damaged'))
}

// A download may keep its address's %20 and the like.
const nameOfFile = file => unescape(file).normalize().replace(IMAGE_ENDING, '')

function keyOfFile(file) {
  if (file.startsWith('.')) skip('it is a hidden file')
  if (file.includes('\ufffd')) skip('its name is not in UTF-8, so rename it')
  const name = nameOfFile(file).replace(COPY_MARK, '')
  const { data, error } = programNameField.safeParse(name)
  if (error) skip('no program could have that name')
  return nameKey(data)
}

const findBareProgram = (db, key) =>
  db.row(
    `SELECT name FROM programs
     WHERE name_normalized = $1 AND status = 'visible' AND artwork_url IS NULL`,
    [key]
  )

// Loads each image under its file's name, in place of any earlier one. Yields { file } with why it
// was `skipped`, or with the `bareProgram` that has its name already and shows a drawn cover.
export async function* importFolder(db, folder) {
  const filesByKey = new Map()
  const files = (await readdir(folder)).sort()
  const [copies, originals] = partition(files, file => COPY_MARK.test(nameOfFile(file)))
  for (const file of [...originals, ...copies]) {
    try {
      const key = keyOfFile(file)
      const jpeg = await toCover(await readImageFile(join(folder, file)))
      if (filesByKey.has(key))
        skip(`it names the same program as ${JSON.stringify(filesByKey.get(key))}`)
      await db.query(
        `INSERT INTO artwork (name_normalized, jpeg) VALUES ($1, $2)
         ON CONFLICT (name_normalized) DO UPDATE SET jpeg = $2`,
        [key, jpeg]
      )
      filesByKey.set(key, file)
      yield { file, bareProgram: await findBareProgram(db, key) }
    } catch (error) {
      if (!(error instanceof Skip)) throw error
      yield { file, skipped: error.message }
    }
  }
}
