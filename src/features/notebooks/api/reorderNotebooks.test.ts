import { expect, test } from 'vitest'
import { StorageFullError } from '@/services/StorageFullError'
import { createTestRuntime } from '../../../../test/support/createTestRuntime'
import { createNotebook } from './createNotebook'
import { listNotebooks, NOTEBOOKS_QUERY_KEY } from './listNotebooks'
import { reorderNotebooks } from './reorderNotebooks'

async function createNotebooks() {
  const { runtime, services } = await createTestRuntime()
  for (const title of 'ABC') await createNotebook(runtime, title)
  return { runtime, services, notebooks: await listNotebooks(runtime) }
}

test('a moved notebook keeps its position, and a new one comes last', async () => {
  const { runtime, notebooks } = await createNotebooks()
  await reorderNotebooks(runtime, notebooks, 0, 2)
  await createNotebook(runtime, 'D')
  expect((await listNotebooks(runtime)).map(({ title }) => title)).toEqual([...'BCAD'])
})

test('a move that cannot be saved shows the stored order again', async () => {
  const { runtime, services, notebooks } = await createNotebooks()
  services.disk.isFull = true
  await expect(reorderNotebooks(runtime, notebooks, 2, 0)).rejects.toThrow(StorageFullError)
  expect(runtime.queryClient.getQueryData(NOTEBOOKS_QUERY_KEY)).toEqual(notebooks)
})
