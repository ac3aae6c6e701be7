import type { Runtime } from '@/runtime/Runtime'

export async function hasCorrections({ database }: Runtime, recordingId: number): Promise<boolean> {
  const correctedWord = await database.query
    .selectFrom('transcript_words')
    .select('id')
    .where('recording_id', '=', recordingId)
    .where('recognized_text', 'is not', null)
    .limit(1)
    .executeTakeFirst()
  return correctedWord !== undefined
}
