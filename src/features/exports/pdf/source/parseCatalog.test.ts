import { expect, it } from 'vitest'
import { parseCatalog } from './parseCatalog'
import { lookupPath } from './pdfObjects'

it.each([
  ['binary data', '\0am\xffm\n\n', '\n'],
  ['CRLF before its end', 'data', '\r\n'],
  ['no line break before its end', 'data', ''],
  ['no data', '', ''],
  ['the word stream', '(Upstream and streaming) Tj', '\n'],
  ['an attached PDF', '3 0 obj\n<< /Length 1 >>\nstream\nx\nendstream\nendobj', '\n'],
])('reads a stream with an indirect length and %s', async (_name, contents, lineBreak) => {
  const text = [
    '%PDF-1.4',
    '1 0 obj << /Type /Catalog /Data 2 0 R >> endobj',
    `2 0 obj << /Length 3 0 R >>\nstream\n${contents}${lineBreak}endstream\nendobj`,
    `3 0 obj ${contents.length} endobj`,
    'trailer << /Root 1 0 R >>',
  ].join('\n')
  const stream = lookupPath(await parseCatalog(Buffer.from(text, 'latin1')), 'Data')
  expect(Buffer.from(stream.contents).toString('latin1')).toBe(contents)
  expect(lookupPath(stream, 'Length').asNumber()).toBe(contents.length)
})
