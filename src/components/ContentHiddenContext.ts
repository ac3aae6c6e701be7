import { createContext } from 'react'

/** True while the app is locked. Native modals draw above the Lock screen, so they render nothing then. */
export const ContentHiddenContext = createContext(false)
