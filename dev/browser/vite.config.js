import { mergeConfig } from 'vite'

import releaseConfig from '../../vite.config.js'

// The same build from another entry.
export default env => mergeConfig(releaseConfig(env), { root: import.meta.dirname })
