export function listNotices({ notices }) {
  return notices.store.getState().notices
}
