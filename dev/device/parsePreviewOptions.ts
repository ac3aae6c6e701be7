import { z } from 'zod'

export const microphoneSchema = z.enum(['live', 'sample', 'denied'])

const optionsSchema = z.object({
  microphone: microphoneSchema.optional(),
  system: z.enum(['ios', 'android']).default('ios'),
  menu: z.enum(['visible', 'hidden']).default('visible'),
})

export type MicrophoneSource = z.infer<typeof microphoneSchema>

export type PreviewOptions = z.infer<typeof optionsSchema>

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const result = optionsSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)))
  if (result.success) return result.data
  throw new Error(`Invalid query string ${queryString}\n${z.prettifyError(result.error)}`)
}
