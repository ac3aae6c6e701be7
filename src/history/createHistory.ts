import { createStore, type StoreApi } from 'zustand/vanilla'
import { createEmitter, type Unsubscribe } from '@/utils/createEmitter'

const MAX_UNDO_COMMAND_COUNT = 500

/** A reversible edit. Each method changes the state in memory and queues one batch, synchronously. */
export interface Command {
  applyEdit(): void
  revertEdit(): void
}

export interface HistoryState {
  canUndo: boolean
  canRedo: boolean
}

export interface History {
  store: StoreApi<HistoryState>
  /** Applies `command` and discards the commands that were undone. */
  executeCommand: (command: Command) => void
  undoCommand: () => void
  redoCommand: () => void
  /** `listener` runs before an undo or redo selects its command, and may execute another. */
  subscribeToStepRequests: (listener: () => void) => Unsubscribe
}

export function createHistory(): History {
  const store = createStore<HistoryState>(() => ({ canUndo: false, canRedo: false }))
  const commands: Command[] = []
  const stepRequests = createEmitter()
  let appliedCount = 0

  function setAppliedCount(count: number): void {
    appliedCount = count
    store.setState({ canUndo: count > 0, canRedo: count < commands.length })
  }

  return {
    store,
    subscribeToStepRequests: stepRequests.addListener,
    executeCommand(command) {
      command.applyEdit()
      commands.splice(appliedCount, Infinity, command)
      if (commands.length > MAX_UNDO_COMMAND_COUNT) commands.shift()
      setAppliedCount(commands.length)
    },
    undoCommand() {
      stepRequests.emitEvent()
      if (appliedCount === 0) return
      commands[appliedCount - 1].revertEdit()
      setAppliedCount(appliedCount - 1)
    },
    redoCommand() {
      stepRequests.emitEvent()
      if (appliedCount === commands.length) return
      commands[appliedCount].applyEdit()
      setAppliedCount(appliedCount + 1)
    },
  }
}
