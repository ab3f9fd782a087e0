import { stat } from 'node:fs/promises'
import { resolve } from 'node:path'

import { program } from 'commander'

import { setRole } from './src/accounts/roles.js'
import { importFolder } from './src/artwork/importFolder.js'
import { openDatabase } from './src/db/index.js'
import { migrate } from './src/db/migrate.js'
import { SetupError } from './src/settings.js'
import { checkDatabase, runEntry } from './src/startup.js'

const withDatabase = action => argument =>
  runEntry(async settings => {
    await checkDatabase(settings)
    await migrate(settings.databaseUrl)
    const db = openDatabase(settings.databaseUrl)
    await action(db, argument).finally(db.close)
  })

const giveRole = (role, outcome) => async (db, handle) => {
  const found = await db.transaction(tx => setRole(tx, handle, role))
  if (!found) throw new SetupError(`Nobody has the handle "${handle}". They must sign in first.`)
  console.log(`${found} ${outcome}.`)
}

async function importArtwork(db, given) {
  // npm runs scripts from the project's root, but the folder was named from where the person is.
  const folder = resolve(process.env.INIT_CWD ?? '.', given)
  const entry = await stat(folder).catch(() => undefined)
  if (!entry?.isDirectory()) throw new SetupError(`There is no folder at ${folder}.`)

  const count = { loaded: 0, skipped: 0 }
  for await (const { file, skipped, bareProgram } of importFolder(db, folder)) {
    count[skipped ? 'skipped' : 'loaded']++
    if (skipped) console.log(`Skipped ${JSON.stringify(file)}: ${skipped}.`)
    if (bareProgram) {
      const name = JSON.stringify(bareProgram.name)
      console.log(`${name} exists already. To give it this cover, correct it in the app.`)
    }
  }
  console.log(`Loaded ${count.loaded}, skipped ${count.skipped}.`)
}

program.name('npm run admin --').description('Looks after the database at DATABASE_URL.')
program
  .command('grant-operator <handle>')
  .description('give an account moderator mode')
  .action(withDatabase(giveRole('operator', 'is now an operator')))
program
  .command('revoke-operator <handle>')
  .description('take moderator mode away')
  .action(withDatabase(giveRole('listener', 'is no longer an operator')))
program
  .command('import-artwork <folder>')
  .description('load images that are named after programs')
  .action(withDatabase(importArtwork))

await program.parseAsync()
