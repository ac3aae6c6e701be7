/** In the id of a leaf page, bits 37 to 52 hold the segment and bits 31 to 36 are clear. */
export const INDEX_LEAF_QUERY = `SELECT hex(block) AS leaf FROM search_index_data
  WHERE id >> 37 BETWEEN 1 AND 65535 AND (id >> 31) & 63 = 0`

function createVarintReader(bytes: Buffer, offset: number) {
  const reader = {
    offset,
    readVarint() {
      let value = 0
      for (let byte = 0x80; byte & 0x80;) {
        byte = bytes[reader.offset++]
        value = value * 128 + (byte & 0x7f)
      }
      return value
    },
  }
  return reader
}

/**
 * Decodes the terms of FTS5 leaf pages, those of deleted rows included. A term omits the prefix
 * that it shares with the previous one, so a byte search would miss it.
 */
export function listIndexTerms(leafRows): string[] {
  const terms: string[] = []
  for (const row of leafRows) {
    const leaf = Buffer.from(row.leaf, 'hex')
    const footer = createVarintReader(leaf, leaf.readUInt16BE(2))
    let term = Buffer.alloc(0)
    for (let termOffset = 0; footer.offset < leaf.length;) {
      termOffset += footer.readVarint()
      const reader = createVarintReader(leaf, termOffset)
      const prefix = term.subarray(0, term.length === 0 ? 0 : reader.readVarint())
      const suffixLength = reader.readVarint()
      term = Buffer.concat([prefix, leaf.subarray(reader.offset, reader.offset + suffixLength)])
      // The first byte selects the main index or a prefix index.
      terms.push(term.toString('utf8', 1))
    }
  }
  return terms
}
