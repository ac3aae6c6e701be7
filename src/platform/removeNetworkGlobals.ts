// The first use of `Headers`, `Request` or `Response` loads a polyfill that would define `fetch` again.
const NETWORK_GLOBALS = ['fetch', 'Headers', 'Request', 'Response', 'XMLHttpRequest', 'WebSocket']

// Debug builds need these APIs to reach Metro.
if (!__DEV__) {
  for (const name of NETWORK_GLOBALS) Reflect.deleteProperty(globalThis, name)
}

export {}
