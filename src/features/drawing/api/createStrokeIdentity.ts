import type { Database } from '@/database/openDatabase'
import type { ItemIdentity } from '@/ink/commands/InkEditor'
import { createUuid } from '@/utils/uuid'

/** A stroke's `uuid` is the 32 hexadecimal digits of its 16 stored bytes. */
export function createStrokeIdentity(database: Database): ItemIdentity {
  return { id: database.allocateId('strokes'), uuid: createUuid().replaceAll('-', '') }
}
