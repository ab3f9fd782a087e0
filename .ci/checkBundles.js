// Fails if a release bundle, given by its source map, holds a file that is not for release.
import { readFileSync } from 'node:fs'
import path from 'node:path'

const NOT_FOR_RELEASE = /^(dev|test|bench)\/|^(?!node_modules).*\.test\.jsx?$/

const sources = process.argv.slice(2).flatMap(map =>
  JSON.parse(readFileSync(map, 'utf8')).sources.map(source => ({
    map,
    file: path.relative('.', path.resolve(path.dirname(map), source))
  }))
)

const apps = sources.filter(({ file }) => file === 'src/App.jsx')
const strays = sources.filter(({ file }) => NOT_FOR_RELEASE.test(file))

for (const { map, file } of strays) console.error(`${path.basename(map)} holds ${file}`)
console.log(`${apps.length} of 3 release bundles checked, ${strays.length} stray files.`)
if (apps.length !== 3 || strays.length > 0) process.exitCode = 1
