// Must be first, so that no module keeps a reference to a network API.
import './src/platform/removeNetworkGlobals'
import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { name as appName } from './app.json'
import { App } from './src/App'
import { createDeviceServices } from './src/platform/createDeviceServices'

const services = createDeviceServices()

function DeviceApp() {
  return createElement(App, { services })
}

AppRegistry.registerComponent(appName, () => DeviceApp)
