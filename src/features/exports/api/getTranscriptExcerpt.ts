import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { Runtime } from '@/runtime/Runtime'
import { useRuntime } from '@/runtime/useRuntime'
import {
  writeTranscriptDocument,
  type TranscriptDocument,
} from '../transcript/writeTranscriptDocument'

const EXCERPT_LENGTH = 4000

interface TranscriptExcerpt {
  text: string
  isTruncated: boolean
}

/** The start of the exported file, in whole blocks. Its cost does not depend on the document's length. */
export async function getTranscriptExcerpt(
  runtime: Runtime,
  document: TranscriptDocument
): Promise<TranscriptExcerpt> {
  let text = ''
  const isComplete = await writeTranscriptDocument(runtime, document, {
    appendText(nextText) {
      text += nextText
      return text.length < EXCERPT_LENGTH ? 'continue' : 'stop'
    },
  })
  return { text: text.trimEnd(), isTruncated: !isComplete }
}

export function useTranscriptExcerpt(
  document: TranscriptDocument
): UseQueryResult<TranscriptExcerpt> {
  const runtime = useRuntime()
  return useQuery({
    queryKey: ['transcripts', 'excerpt', document],
    queryFn: () => getTranscriptExcerpt(runtime, document),
    placeholderData: keepPreviousData,
    // Labels change under another topic, while the Export sheet is closed.
    gcTime: 0,
  })
}
