/** `undetermined` includes a refusal that the system reveals only to a request. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export interface PermissionManager {
  /** Shows no prompt. */
  checkMicrophonePermission(): Promise<PermissionStatus>
  requestMicrophonePermission(): Promise<'granted' | 'denied'>
  openSystemSettings(): Promise<void>
}
