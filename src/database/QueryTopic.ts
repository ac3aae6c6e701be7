/** The first element of a query key. A committed batch invalidates the queries of the topics that it names. */
export type QueryTopic =
  /** The notebook list, with note counts. */
  | 'notebooks'
  /** Note lists: title, modification date, first page and audio badge. */
  | 'notes'
  /** One note's title and layout. */
  | 'note'
  /** Idea markers and labels. */
  | 'ideas'
  | 'recordings'
  | 'transcripts'
  | 'search'
