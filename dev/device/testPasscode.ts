/** The simulated device's passcode. The tablet app has none of its own. */
export const TEST_PASSCODE = '1234'
