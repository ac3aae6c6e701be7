type ShellElementId =
  'app' | 'splash-screen' | 'splash-message' | 'privacy-overlay' | 'developer-bar'

export function getShellElement(id: ShellElementId): HTMLElement {
  const element = document.getElementById(id)
  if (!element) throw new Error(`index.html has no element with id ${id}`)
  return element
}

export function showSplashMessage(message: string): void {
  getShellElement('splash-message').textContent = message
}
