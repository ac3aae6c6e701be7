import { PDFDict, PDFName, type PDFObject, type PDFRawStream } from '@cantoo/pdf-lib'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { decodeStream, isStream, lookupEntries, lookupPath } from './pdfObjects'

/** Resource categories that can hold text or images. Colour spaces also apply without being named. */
const CONTENT_CATEGORIES = ['XObject', 'Pattern', 'Shading', 'Font', 'ExtGState', 'Properties']

const SOLIDUS = 0x2f
const NAME_DELIMITERS = new Set([...'\0\t\n\f\r ()<>[]{}/%'].map((text) => text.charCodeAt(0)))

/** Returns every name token in a content stream, which includes each resource that it uses. */
const listNameTokens = memoizeByScope((stream: PDFRawStream): string[] => {
  const bytes = decodeStream(stream)
  const tokens = new Set<string>()
  for (let index = bytes.indexOf(SOLIDUS); index >= 0; index = bytes.indexOf(SOLIDUS, index)) {
    let token = ''
    while (++index < bytes.length && !NAME_DELIMITERS.has(bytes[index])) {
      token += String.fromCharCode(bytes[index])
    }
    // PDFName.of decodes upper-case escapes only.
    tokens.add(token.replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()))
  }
  return [...tokens]
})

/** The glyph procedures of a Type 3 font, or a form or tiling pattern itself. */
function listContentStreams(owner: PDFObject | undefined): PDFRawStream[] {
  if (isStream(owner)) return lookupPath(owner, 'BBox') ? [owner] : []
  return lookupEntries(lookupPath(owner, 'CharProcs'))
    .map(([, procedure]) => procedure)
    .filter(isStream)
}

function collectUsedNames(owner: PDFObject, resources: PDFDict): Set<PDFName> {
  const usedNames = new Set<PDFName>()
  const streams = new Set(listContentStreams(owner))
  for (const stream of streams) {
    for (const token of listNameTokens(stream)) {
      usedNames.add(PDFName.of(token))
      // A form or Type 3 font without resources of its own uses those of its caller.
      for (const category of ['XObject', 'Font']) {
        const resource = lookupPath(resources, category, token)
        if (lookupPath(resource, 'Resources')) continue
        for (const nestedStream of listContentStreams(resource)) streams.add(nestedStream)
      }
    }
  }
  return usedNames
}

/** Many producers give all pages one resource dictionary. Returns the part of it that `owner` draws. */
export function selectUsedResources(owner: PDFObject, resources: PDFDict): PDFDict {
  const usedNames = collectUsedNames(owner, resources)
  const usedResources = resources.clone()
  for (const category of CONTENT_CATEGORIES) {
    const entries = lookupPath(resources, category)
    if (!(entries instanceof PDFDict)) continue
    const usedEntries = PDFDict.withContext(resources.context)
    for (const name of usedNames) {
      const resource = entries.get(name)
      if (resource) usedEntries.set(name, resource)
    }
    usedResources.set(PDFName.of(category), usedEntries)
  }
  return usedResources
}
