import { exportAudio } from '@/features/exports/api/exportAudio'
import { exportTranscript } from '@/features/exports/api/exportTranscript'
import { getExportSource } from '@/features/exports/api/getExportSource'
import { listIdeas } from '@/features/ideas/api/listIdeas'
import { saveIdeaLabel } from '@/features/ideas/api/saveIdeaLabel'
import { getLabelEditor } from '@/features/ideas/stores/labelEditor'
import { getPlayer } from '@/features/playback/stores/player'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { isRecordingClosed } from '@/features/recordings/utils/isRecordingClosed'
import { correctSegment } from '@/features/transcripts/api/correctSegment'
import { listSegments } from '@/features/transcripts/api/listSegments'
import { getTranscriptionQueue } from '@/features/transcripts/stores/transcriptionQueue'
import { deleteRecording } from '@/workflows/deleteRecording'
import type { ActionTable } from './ActionTable'
import { trackDeletion } from './trackDeletion'

/** Longer than one chunk of a transcription, so that its checkpoints are used. */
const LONG_CAPTURE_MS = 50_000

/** Lists the recordings of the open note that have audio. */
function listRecordingIds({ model, editor }) {
  return model.listIds('recording').filter((id) => {
    const { noteId, getAudio } = model.recordings.get(id)
    return noteId === editor.session.noteId && getAudio() !== ''
  })
}

/** Returns an action body that passes one of the note's recordings to `operation`, if it has any. */
function bindRecording(operation) {
  return (context) => {
    const recordingId = context.random.pickElement(listRecordingIds(context))
    return recordingId && operation(context, recordingId)
  }
}

export const AUDIO_ACTIONS: ActionTable = {
  startRecording: {
    weight: 4,
    run: ({ runtime, editor }) => getRecorder(runtime).startRecording(editor.session.noteId),
  },
  captureSpeech: {
    weight: 3,
    run({ runtime, random }) {
      const { audioEngine } = runtime.services
      audioEngine.inputLevel = random.getFraction()
      if (audioEngine.isCapturing())
        audioEngine.advanceCapture(random.getBoolean(0.2) ? LONG_CAPTURE_MS : 3000)
    },
  },
  pauseRecording: { weight: 2, run: ({ runtime }) => getRecorder(runtime).pauseRecording() },
  resumeRecording: { weight: 3, run: ({ runtime }) => getRecorder(runtime).resumeRecording() },
  playRecording: {
    weight: 1,
    run: bindRecording(({ runtime }, recordingId) =>
      getPlayer(runtime).playFrom({ recordingId, audioOffsetMs: 0 })
    ),
  },
  saveLabel: {
    weight: 5,
    isBlocking: true,
    async run(context) {
      const { runtime, editor, model, random, createText } = context
      const { session } = editor
      const labelEditor = getLabelEditor(session)
      labelEditor.closeEditor()
      labelEditor.addLabel()
      const ideas = await listIdeas(runtime, session.noteId)
      const target = random.pickElement([labelEditor.store.getState().target, ...ideas])
      if (!listRecordingIds(context).includes(target?.recordingId)) return
      const { recordingId, pageId, audioOffsetMs, ideaIndex, label } = target
      if (!editor.ink.getPageIds().includes(pageId)) return
      const text = label && random.getBoolean(0.3) ? '' : createText()
      const position = label
        ? model.getValue(`label ${recordingId} ${label}`)
        : [recordingId, pageId, Math.round(audioOffsetMs), ideaIndex ?? []].flat().join()
      await model.trackWrite(
        {
          ...(label && { [`label ${recordingId} ${label}`]: undefined }),
          ...(text && { [`label ${recordingId} ${text}`]: position }),
        },
        () => saveIdeaLabel(session, target, text),
        [`note ${session.noteId}`, `recording ${recordingId}`, `page ${pageId}`]
      )
    },
  },
  correctTranscript: {
    weight: 3,
    isBlocking: true,
    run: bindRecording(async ({ runtime, editor, model, random, createText }, recordingId) => {
      const segment = random.pickElement(await listSegments(runtime, recordingId, 0, 3))
      if (!segment) return
      const text = [createText(), ...segment.words.slice(1).map((word) => word.text)].join(' ')
      await model.trackWrite(
        { [`correction ${recordingId} ${segment.segmentIndex}`]: text },
        () => correctSegment(editor.session, segment, text),
        [`note ${editor.session.noteId}`, `recording ${recordingId}`]
      )
    }),
  },
  restartTranscription: {
    weight: 0.5,
    isBlocking: true,
    run: bindRecording(({ runtime, model }, recordingId) => {
      for (const key of model.facts.keys())
        if (key.startsWith(`correction ${recordingId} `)) model.allowValue(key, undefined)
      return getTranscriptionQueue(runtime).restartTranscription(recordingId, 'en-US')
    }),
  },
  exportRecording: {
    weight: 1,
    isBlocking: true,
    run: bindRecording(async ({ runtime, editor, random }, recordingId) => {
      const { title, recordings } = await getExportSource(runtime, editor.session.noteId)
      const recording = recordings.find(({ id }) => id === recordingId)
      if (!isRecordingClosed(recording)) return
      if (random.getBoolean()) return exportAudio(runtime, title, recording)
      const options = { formatName: 'markdown', hasTimestamps: true } as const
      return exportTranscript(runtime, { title, recordings: [recording], ...options })
    }),
  },
  deleteRecording: {
    weight: 1,
    run: bindRecording((context, recordingId) =>
      trackDeletion(context, [`recording ${recordingId}`], () =>
        deleteRecording(context.runtime, recordingId)
      )
    ),
  },
}
