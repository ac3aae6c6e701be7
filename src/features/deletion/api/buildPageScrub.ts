import { JSON_VALUES_SQL } from '@/database/selectJsonValues'
import { createStatement, type Statement } from '@/database/statements'

/*
 * When SQLite rebalances a b-tree, it can leave copies of rows between a page's cell pointers and
 * its cells. `secure_delete` never clears that unallocated region, so the copies outlive the rows.
 * `VACUUM` would clear it, but needs twice the database's size and cannot run in steps.
 *
 * Offsets follow "B-tree Pages" and "Pointer Map Pages" in SQLite's database file format.
 */

function selectUint16(offset: number): string {
  return `(('0x' || hex(substr(data, ${offset + 1}, 2))) ->> '$')`
}

const PAGE_TYPE = 'substr(data, 1, 1)'
const INTERIOR_INDEX = "x'02'"
const LEAF_INDEX = "x'0A'"
const LEAF_TABLE = "x'0D'"

/** The first byte of a pointer map can equal a page type. That of any other page is 0 below 2^24 pages. */
const IS_POINTER_MAP = '(pgno - 2) % (length(data) / 5 + 1) = 0'

const REGION_START = `(iif(${PAGE_TYPE} = ${INTERIOR_INDEX}, 12, 8) + 2 * ${selectUint16(3)})`
const REGION_END = selectUint16(5)
const REGION_LENGTH = `(${REGION_END} - ${REGION_START})`

/** Zeroes the unallocated region of the pages in the range that can hold row content. */
export function buildPageScrub(firstPageNumber: number, pageCount: number): Statement {
  const pageNumbers = Array.from({ length: pageCount }, (_, index) => firstPageNumber + index)
  return createStatement(
    `UPDATE sqlite_dbpage
     SET data = unhex(
       hex(substr(data, 1, ${REGION_START})) || hex(zeroblob(${REGION_LENGTH})) || hex(substr(data, ${REGION_END} + 1))
     )
     WHERE pgno IN ${JSON_VALUES_SQL}
       AND ${PAGE_TYPE} IN (${INTERIOR_INDEX}, ${LEAF_INDEX}, ${LEAF_TABLE})
       AND NOT ${IS_POINTER_MAP}
       AND ${REGION_LENGTH} > 0
       AND substr(data, ${REGION_START} + 1, ${REGION_LENGTH}) <> zeroblob(${REGION_LENGTH})`,
    [JSON.stringify(pageNumbers)]
  )
}
