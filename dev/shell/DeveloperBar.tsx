import { useRef, type ReactElement } from 'react'
import { useStore } from 'zustand'
import type { DeveloperApi } from '../createDeveloperApi'
import type { SimulatedDevice } from '../device/createSimulatedDevice'
import { SelectRow } from './SelectRow'
import { showSystemDialog } from './showSystemDialog'

interface DeveloperBarProps {
  api: DeveloperApi
  device: SimulatedDevice
}

/** A strip below the app, so that it covers none of the app's controls. */
export function DeveloperBar({ api, device }: DeveloperBarProps): ReactElement {
  const conditions = useStore(device.conditions)
  const menuRef = useRef<HTMLDivElement>(null)

  async function runCommand(command: () => unknown): Promise<void> {
    menuRef.current?.hidePopover()
    try {
      await command()
    } catch (error) {
      api.runtime.notices.reportError(error)
    }
  }

  async function sendAppToBackground(): Promise<void> {
    api.setAppState('background')
    await showSystemDialog({
      title: 'Inkcue is in the background',
      message: 'A recording continues. With the app lock on, Inkcue is now locked.',
      actions: [{ value: 'return', label: 'Return to Inkcue' }],
    })
    api.setAppState('active')
  }

  return (
    <>
      <span>Browser preview</span>
      <button popoverTarget="developer-menu">Developer menu</button>
      <div id="developer-menu" popover="auto" ref={menuRef}>
        <button onClick={() => runCommand(api.createSampleNotes)}>Load sample notes</button>
        <button onClick={() => runCommand(api.interruptAudio)}>Simulate an incoming call</button>
        <button onClick={() => runCommand(sendAppToBackground)}>Switch to another app</button>
        <hr />
        <SelectRow
          label="Audio input"
          value={conditions.microphone ?? 'ask'}
          options={{ ask: 'Ask', sample: 'Sample talk', live: 'Live', denied: 'Denied' }}
          onChange={(value) => api.setConditions({ microphone: value === 'ask' ? null : value })}
        />
        <SelectRow
          label="Disk"
          value={conditions.isStorageFull ? 'full' : 'available'}
          options={{ available: 'Has space', full: 'Full' }}
          onChange={(value) => api.setConditions({ isStorageFull: value === 'full' })}
        />
        <SelectRow
          label="Recognizer"
          value={conditions.recognizer}
          options={{ working: 'Working', slow: 'Slow', failing: 'Failing', unavailable: 'Missing' }}
          onChange={(recognizer) => api.setConditions({ recognizer })}
        />
        <SelectRow
          label="Device security"
          value={conditions.screenLock}
          options={{ biometrics: 'Biometrics', passcode: 'Code only', none: 'None' }}
          onChange={(screenLock) => api.setConditions({ screenLock })}
        />
      </div>
    </>
  )
}
