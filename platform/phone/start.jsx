import { once } from 'es-toolkit'
import { AppRegistry } from 'react-native'

import project from '../../app.json'
import { App } from '../../src/App.jsx'
import { createStore } from '../../src/store/index.js'

export function start(services) {
  // Android also runs this file, with no screen, to handle a notification. Only a screen needs a store.
  const openStore = once(() => createStore(services).store)
  const Root = () => <App services={services} store={openStore()} />
  AppRegistry.registerComponent(project.name, () => Root)
}
