import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'

interface SystemDialogOptions<Action extends string> {
  title: string
  message: string
  /** Adds a passcode field. */
  passcodeLabel?: string
  /** The first action is the default. */
  actions: { value: Action; label: string }[]
}

/** Shows a modal dialog above the app, as the system does. Resolves to null on Escape. */
export function showSystemDialog<Action extends string>({
  title,
  message,
  passcodeLabel,
  actions,
}: SystemDialogOptions<Action>): Promise<{ action: Action; passcode?: string } | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'))
  dialog.className = 'system-dialog'
  dialog.ariaLabel = title
  const root = createRoot(dialog)
  flushSync(() =>
    root.render(
      <form method="dialog">
        <small>Simulated system dialog</small>
        <h2>{title}</h2>
        <p>{message}</p>
        {passcodeLabel && (
          <label>
            {passcodeLabel}
            <input type="password" inputMode="numeric" autoComplete="one-time-code" />
          </label>
        )}
        {actions.map(({ value, label }) => (
          <button key={value} value={value}>
            {label}
          </button>
        ))}
      </form>
    )
  )
  dialog.showModal()

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      const action = actions.find(({ value }) => value === dialog.returnValue)?.value
      resolve(action ? { action, passcode: dialog.querySelector('input')?.value } : null)
      root.unmount()
      dialog.remove()
    })
  })
}
