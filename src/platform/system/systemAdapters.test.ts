import { describe, expect, it, vi } from 'vitest'
import { createEmitter } from '@/utils/createEmitter'
import { createDeviceStorage } from '../../../test/contracts/doubles/createDeviceStorage'
import { createAppLifecycle } from './createAppLifecycle'
import { createPermissionManager } from './createPermissionManager'
import { createShareSheet } from './createShareSheet'

describe('createPermissionManager', () => {
  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'undetermined', 'denied'],
    ['blocked', 'denied', 'denied'],
    ['unavailable', 'denied', 'denied'],
  ])(
    'maps %s to %s for a check and %s for a request',
    async (status, checkResult, requestResult) => {
      const manager = createPermissionManager(
        {
          check: async () => status,
          request: async () => status,
          requestNotifications: async () => ({ status }),
        },
        'android'
      )
      expect(await manager.checkMicrophonePermission()).toBe(checkResult)
      expect(await manager.requestMicrophonePermission()).toBe(requestResult)
    }
  )

  it.each([
    ['android', 'granted', 1],
    ['android', 'blocked', 0],
    ['ios', 'granted', 0],
  ])(
    'on %s with the microphone %s, requests notifications %i times',
    async (systemName, status, expectedCount) => {
      const requestNotifications = vi.fn(async () => ({ status: 'granted' }))
      const manager = createPermissionManager(
        { request: async () => status, requestNotifications },
        systemName
      )
      await manager.requestMicrophonePermission()
      expect(requestNotifications).toHaveBeenCalledTimes(expectedCount)
    }
  )

  it.each([
    ['is refused', async () => ({ status: 'blocked' })],
    ['rejects', () => Promise.reject(new Error('E_INVALID_ACTIVITY'))],
  ])(
    'grants the microphone when the notification request %s',
    async (_outcome, requestNotifications) => {
      const manager = createPermissionManager(
        { request: async () => 'granted', requestNotifications },
        'android'
      )
      expect(await manager.requestMicrophonePermission()).toBe('granted')
    }
  )
})

describe('createShareSheet', () => {
  it.each([
    ['ios', true, 'shared'],
    ['ios', false, 'cancelled'],
    ['android', true, 'shared'],
    ['android', false, 'shared'],
  ])(
    'shares an encoded cache URI on %s and maps success %s to %s',
    async (systemName, success, expected) => {
      const open = vi.fn(async () => ({ success }))
      const shareSheet = createShareSheet({ open }, createDeviceStorage().sandbox, systemName)
      expect(await shareSheet.shareFile('temporary/50% é?.txt', 'text/plain')).toBe(expected)
      expect(open).toHaveBeenCalledWith({
        url: 'file:///app/Caches/temporary/50%25%20%C3%A9%3F.txt',
        type: 'text/plain',
        failOnCancel: false,
      })
    }
  )
})

describe('createAppLifecycle', () => {
  it('reports an unknown state as inactive, until the listener unsubscribes', () => {
    const changes = createEmitter<string>()
    const appState = {
      currentState: 'unknown',
      addEventListener: (_type, listener) => ({ remove: changes.addListener(listener) }),
    }
    const lifecycle = createAppLifecycle({ appState })
    const states = [lifecycle.getAppState()]
    const unsubscribe = lifecycle.subscribeToAppState((state) => states.push(state))
    changes.emitEvent('background')
    unsubscribe()
    changes.emitEvent('active')
    expect(states).toEqual(['inactive', 'background'])
  })
})
