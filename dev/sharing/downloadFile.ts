const OBJECT_URL_LIFETIME_MS = 60_000

export async function downloadFile(file: File, mimeType: string): Promise<void> {
  // The caller can delete the stored file before the browser has read it, so download a copy.
  const copy = await new Response(file.stream(), { headers: { 'Content-Type': mimeType } }).blob()
  const link = document.createElement('a')
  link.href = URL.createObjectURL(copy)
  link.download = file.name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS)
}
