import { createSearchableNote, type SearchableContent } from '../../support/createSearchableNote'

export default async function seedSearchableNotes(runtime, notes: SearchableContent[]) {
  for (const content of notes) await createSearchableNote(runtime, content)
}
