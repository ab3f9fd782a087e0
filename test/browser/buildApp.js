import { execFileSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'

// Apart from dist/, which a running server may be serving.
export const appFolder = fileURLToPath(
  new URL('../../node_modules/.cache/tested-app', import.meta.url)
)

export default function buildApp() {
  const options = ['--outDir', appFolder, '--emptyOutDir', '--logLevel', 'error']
  execFileSync('npm', ['run', '--silent', 'build', '--', ...options], { stdio: 'inherit' })
}
