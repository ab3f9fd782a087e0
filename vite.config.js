import { join } from 'node:path'
import { constants } from 'node:zlib'

import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'
import { compression, defineAlgorithm } from 'vite-plugin-compression2'

// Libraries keep their browser code in .web files. Our own code has none.
const ENDINGS = ['.mjs', '.js', '.jsx', '.ts', '.tsx', '.json']
const extensions = [...ENDINGS.map(ending => `.web${ending}`), ...ENDINGS]

// Babel is slow, so it sees only those of our files that can hold a worklet.
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.jsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)/
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]]
      }).then(({ code, map }) => ({ code, map }))
  }
}

export default defineConfig(({ mode }) => ({
  root: join(import.meta.dirname, 'web'),
  base: '/app/',
  plugins: [
    worklets,
    react(),
    compression({
      include: /\.(css|js|svg|ttf)$/,
      algorithms: [
        defineAlgorithm('gzip', { level: 6 }),
        defineAlgorithm('brotliCompress', { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } })
      ]
    })
  ],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: join(import.meta.dirname, 'dist'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 3000
  }
}))
