import { dirname } from 'node:path/posix'
import { expect } from 'vitest'
import { RESERVE_FILE_PATH } from '@/features/deletion/api/reserveFile'
import { FAKE_AUDIO_FRAME_MS } from '../../fakes/createFakeAudioEngine'
import { SPEECH_WORDS } from '../inputs'
import { checkSearchIndex } from './checkSearchIndex'

async function expectNoRows({ selectRows }, description: string, sql: string) {
  expect(await selectRows(sql), description).toEqual([])
}

async function checkAssetFiles({ selectRows, fileStore }) {
  // A capture file is created after its row, and grows. The model checks its content.
  for (const { file_path, byte_size } of await selectRows(`SELECT file_path, byte_size FROM assets
    WHERE id NOT IN (SELECT asset_id FROM recordings WHERE needs_finalization)`)) {
    expect(await fileStore.getByteSize(file_path), `byte size of ${file_path}`).toBe(byte_size)
  }
}

/** However often it was interrupted, a transcript has each spoken word once, and never fails. */
async function checkTranscripts({ device, model }, stored) {
  for (const [id, { note_id, audio, transcript_state }] of stored.recordings) {
    if (model.deletions.has(`recording ${id}`) || model.deletions.has(`note ${note_id}`)) continue
    const [{ text, wordCount }] = await device.selectRows(
      `SELECT group_concat(ifnull(recognized_text, text), ' ' ORDER BY start_ms) AS text,
        count(*) AS wordCount FROM transcript_words WHERE recording_id = ?`,
      id
    )
    const durationMs = (audio.length / 2) * FAKE_AUDIO_FRAME_MS
    const spokenWords = SPEECH_WORDS.filter(({ endMs }) => endMs <= durationMs)
    const expectedWords =
      transcript_state === 'done' ? spokenWords : spokenWords.slice(0, wordCount)
    const description = `transcript of recording ${id}`
    expect(transcript_state, description).not.toBe('failed')
    expect(text ?? '', description).toBe(expectedWords.map((word) => word.text).join(' '))
  }
}

/** Holds after every launch, also one whose own writes failed. */
export async function checkConsistency(simulation, stored) {
  const { device } = simulation
  expect(await device.selectRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }])
  await expectNoRows(device, 'foreign key violations', 'PRAGMA foreign_key_check')
  await checkAssetFiles(device)
  // The notes of a restore that awaits its rollback are incomplete.
  if (stored.journalKeys.size > 0) return
  await expectNoRows(
    device,
    'notes whose page indexes are not consecutive from 0',
    `SELECT notes.id FROM notes LEFT JOIN pages ON note_id = notes.id GROUP BY notes.id
     HAVING count(DISTINCT page_index) <> count(*) OR min(page_index) <> 0 OR max(page_index) <> count(*) - 1`
  )
  await checkSearchIndex(device)
  await checkTranscripts(simulation, stored)
}

/** Holds once a launch without faults has finished its background work. */
export async function checkRecoveryCompleted({ device }, stored) {
  const owners = await device.selectRows(`SELECT file_path AS path FROM assets
    UNION ALL SELECT 'snapshots/' || note_id || '/' || id FROM pages`)
  const ownedPaths = new Set(owners.map((owner) => owner.path))
  const orphanedPaths = device.fileStore
    .listAllPaths()
    .filter((path) => path !== RESERVE_FILE_PATH)
    .filter((path) => !ownedPaths.has(path) && !ownedPaths.has(dirname(path)))
  expect(orphanedPaths, 'files without a row').toEqual([])
  await expectNoRows(
    device,
    'unreferenced assets',
    `SELECT id FROM assets EXCEPT SELECT asset_id FROM image_items
     EXCEPT SELECT asset_id FROM recordings EXCEPT SELECT pdf_asset_id FROM pages`
  )
  await expectNoRows(device, 'unfinished work', UNFINISHED_WORK_QUERY)
  for (const [id, { audio, duration_ms }] of stored.recordings) {
    const expectedDurationMs = (audio.length / 2) * FAKE_AUDIO_FRAME_MS
    expect(duration_ms, `duration of recording ${id}`).toBe(expectedDurationMs)
  }
}

export const UNFINISHED_WORK_QUERY = `
  SELECT 'recovery' AS task FROM recovery_journal
  UNION SELECT 'purge' FROM pending_purges
  UNION SELECT 'PDF text' FROM pages WHERE background = 'pdf' AND pdf_text IS NULL
  UNION SELECT 'finalization' FROM recordings WHERE needs_finalization OR state IN ('recording', 'paused')
  UNION SELECT 'transcription' FROM recordings WHERE transcript_state IN ('pending', 'running')`
