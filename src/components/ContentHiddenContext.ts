import { createContext } from 'react'

/**
 * True while the app is locked. Native modals draw above the Lock screen, so they render nothing
 * then. A hardware keyboard reaches controls under it, so they are disabled.
 */
export const ContentHiddenContext = createContext(false)
