PRAGMA auto_vacuum = INCREMENTAL;
PRAGMA user_version = 1;
PRAGMA foreign_keys = OFF;
PRAGMA writable_schema = ON;
CREATE TABLE assets (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('image', 'pdf', 'audio')),
    file_path TEXT NOT NULL UNIQUE,
    byte_size INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT;
INSERT INTO assets VALUES (1, 'c7709506-1a3d-4f8f-a970-8bc7865c910f', 'audio', 'assets/8bdd823e-54b6-4930-aa85-893afcff15ec.m4a', 80, 1799360706745);
INSERT INTO assets VALUES (2, 'a20b68a9-1790-468b-acc3-6c58bdac99cf', 'image', 'assets/5f394abd-462d-4324-8dee-b02534a8106b.png', 259, 1799360708745);
INSERT INTO assets VALUES (3, 'cc38ae34-0ca4-4913-b50b-27a8f92e8cc0', 'pdf', 'assets/e7a5ea25-d17a-457a-b919-2064520a95f0.pdf', 1105, 1799360709745);
INSERT INTO assets VALUES (4, '1113d02d-de10-4e7d-b47c-612f909b2c0e', 'audio', 'assets/05e552c2-6921-44aa-8aec-8e413d59eed4.m4a', 920, 1799360710745);
CREATE TABLE notebooks (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    created_at INTEGER NOT NULL,
    sort_order INTEGER NOT NULL
  ) STRICT;
INSERT INTO notebooks VALUES (1, '63d6a193-1eb9-41b2-903d-4c50430cd961', 'My notes', 1799360706745, 1);
INSERT INTO notebooks VALUES (2, 'fb2cb116-f835-4be5-93a9-f2c6ba1db6ae', 'Biology', 1799360706745, 2);
CREATE TABLE notes (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL UNIQUE,
    notebook_id INTEGER NOT NULL REFERENCES notebooks ON DELETE CASCADE,
    title TEXT NOT NULL CHECK (length(title) <= 120),
    title_rank INTEGER,
    created_at INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    recording_bar_hidden INTEGER CHECK (recording_bar_hidden IN (0, 1)),
    page_list_collapsed INTEGER CHECK (page_list_collapsed IN (0, 1)),
    transcript_collapsed INTEGER CHECK (transcript_collapsed IN (0, 1)),
    page_list_width REAL NOT NULL DEFAULT 160 CHECK (page_list_width BETWEEN 160 AND 400),
    transcript_width REAL NOT NULL DEFAULT 300 CHECK (transcript_width BETWEEN 240 AND 520),
    last_page_index INTEGER NOT NULL DEFAULT 0
  ) STRICT;
INSERT INTO notes VALUES (1, '67fe0993-6a15-4d5d-8067-bd9988c1342a', 1, 'Budget d’été 预算', 0, 1799360706745, 1799360707461, NULL, 1, NULL, 160.0, 400.0, 1);
CREATE TABLE title_collation (locale TEXT) STRICT;
INSERT INTO title_collation VALUES ('en-US');
CREATE TABLE pending_purges (id INTEGER PRIMARY KEY, deleted_note_id INTEGER) STRICT;
CREATE TABLE pages (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL,
    note_id INTEGER NOT NULL REFERENCES notes ON DELETE CASCADE,
    page_index INTEGER NOT NULL,
    background TEXT NOT NULL CHECK (background IN ('grid', 'blank', 'pdf')),
    pdf_asset_id INTEGER REFERENCES assets,
    pdf_page_number INTEGER,
    width REAL NOT NULL CHECK (width > 0),
    height REAL NOT NULL CHECK (height > 0),
    margin_width REAL NOT NULL DEFAULT 0 CHECK (margin_width >= 0),
    revision INTEGER NOT NULL DEFAULT 0,
    pdf_text TEXT,
    CHECK ((background = 'pdf') = (pdf_asset_id IS NOT NULL AND pdf_page_number IS NOT NULL))
  ) STRICT;
INSERT INTO pages VALUES (1, 'ac8b7117-a66d-46a2-98a7-cc576bb43d48', 1, 0, 'grid', NULL, NULL, 820.0, 1160.0, 0.0, 2, NULL);
INSERT INTO pages VALUES (2, 'b2f47f08-cffa-4131-9bbb-8e9a971f440f', 1, 1, 'pdf', 3, 1, 720.0, 405.0, 288.0, 2, 'Budget slide');
CREATE TABLE recordings (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL,
    note_id INTEGER NOT NULL REFERENCES notes ON DELETE CASCADE,
    asset_id INTEGER NOT NULL UNIQUE REFERENCES assets,
    started_at INTEGER NOT NULL,
    duration_ms INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished', 'failed')),
    failure_reason TEXT,
    needs_finalization INTEGER NOT NULL DEFAULT 0 CHECK (needs_finalization IN (0, 1)),
    language TEXT NOT NULL,
    transcript_state TEXT NOT NULL DEFAULT 'pending'
      CHECK (transcript_state IN ('pending', 'running', 'done', 'failed', 'unavailable')),
    transcript_failure_reason TEXT,
    transcript_checkpoint TEXT
  ) STRICT;
INSERT INTO recordings VALUES (1, '460f96fd-3f2a-4350-b833-7d3907e7b519', 1, 1, 1799360706745, 4000, 'finished', NULL, 0, 'en-US', 'done', NULL, NULL);
INSERT INTO recordings VALUES (2, '1d38336b-1179-4198-b0d0-0d3b72a5ad5d', 1, 4, 1799360710745, 46000, 'finished', NULL, 0, 'en-US', 'failed', 'unauthorized', '{"nextStartMs":40000,"nextSegmentIndex":0,"pendingWords":[{"text":"Any","startMs":0,"endMs":400},{"text":"questions","startMs":400,"endMs":800}],"progress":0.8695652173913043}');
CREATE TABLE idea_labels (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL,
    recording_id INTEGER NOT NULL REFERENCES recordings ON DELETE CASCADE,
    page_id INTEGER NOT NULL REFERENCES pages ON DELETE CASCADE,
    audio_offset_ms INTEGER NOT NULL,
    idea_index INTEGER,
    text TEXT NOT NULL
  ) STRICT;
INSERT INTO idea_labels VALUES (1, '92823821-0650-49c1-91da-64bc70048a58', 1, 1, 1000, 0, 'Budget label');
CREATE TABLE page_change_events (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    recording_id INTEGER NOT NULL REFERENCES recordings ON DELETE CASCADE,
    page_id INTEGER NOT NULL REFERENCES pages ON DELETE CASCADE,
    audio_offset_ms INTEGER NOT NULL
  ) STRICT;
INSERT INTO page_change_events VALUES (1, 1, 1, 0);
INSERT INTO page_change_events VALUES (2, 1, 2, 3000);
INSERT INTO page_change_events VALUES (3, 2, 2, 0);
CREATE TABLE strokes (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid BLOB NOT NULL,
    page_id INTEGER NOT NULL REFERENCES pages ON DELETE CASCADE,
    tool TEXT NOT NULL CHECK (tool IN ('pen', 'highlighter')),
    color TEXT NOT NULL,
    width REAL NOT NULL,
    start_time INTEGER NOT NULL,
    duration_ms INTEGER NOT NULL,
    recording_id INTEGER REFERENCES recordings ON DELETE SET NULL,
    audio_offset_ms INTEGER,
    idea_index INTEGER,
    is_idea_start INTEGER NOT NULL CHECK (is_idea_start IN (0, 1)),
    z_order INTEGER NOT NULL,
    min_x INTEGER NOT NULL,
    min_y INTEGER NOT NULL,
    max_x INTEGER NOT NULL,
    max_y INTEGER NOT NULL,
    points BLOB NOT NULL
  ) STRICT;
INSERT INTO strokes VALUES (1, X'86A34054D1884E8CB17866B889804499', 1, 'pen', '#111827', 2.0, 1799360707745, 200, 1, 1000, 0, 1, 1, 98, 198, 142, 202, X'01028019803280010700400101F01002');
INSERT INTO strokes VALUES (2, X'6555DA790C78482C9D9766F1D4F07945', 2, 'highlighter', '#FFE566', 16.0, 1799360703486, 8, NULL, NULL, NULL, 0, 2, 32, 52, 99, 71, X'0103800A800F800107009411504401F01001');
CREATE TABLE image_items (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL,
    page_id INTEGER NOT NULL REFERENCES pages ON DELETE CASCADE,
    asset_id INTEGER NOT NULL REFERENCES assets,
    x REAL NOT NULL,
    y REAL NOT NULL,
    w REAL NOT NULL,
    h REAL NOT NULL,
    rotation REAL NOT NULL,
    z_order INTEGER NOT NULL,
    added_at INTEGER NOT NULL,
    recording_id INTEGER REFERENCES recordings ON DELETE SET NULL,
    audio_offset_ms INTEGER
  ) STRICT;
INSERT INTO image_items VALUES (1, 'f68830cd-e01f-458d-b549-1d574880aa8e', 1, 2, 362.0, 548.0, 96.0, 64.0, 0.0, 2, 1799360708745, 1, 2000);
CREATE TABLE transcript_words (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid BLOB NOT NULL,
    recording_id INTEGER NOT NULL REFERENCES recordings ON DELETE CASCADE,
    text TEXT NOT NULL,
    recognized_text TEXT,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL,
    segment_index INTEGER NOT NULL
  ) STRICT;
INSERT INTO transcript_words VALUES (1, X'8501337A78D84CE48E496794B598F388', 1, 'The', NULL, 0, 400, 0);
INSERT INTO transcript_words VALUES (2, X'809A6FB279FA4275BE98E940500DBE02', 1, 'budget', NULL, 400, 800, 0);
INSERT INTO transcript_words VALUES (3, X'6B7236EE8AF1497893F4C447DD62FB64', 1, 'is', NULL, 800, 1200, 0);
INSERT INTO transcript_words VALUES (4, X'5DAFF5F69DFE47D78F6641407C7944AE', 1, 'fifteen.', 'fifty.', 1200, 1600, 0);
CREATE TABLE search_entries (
    id INTEGER PRIMARY KEY,
    note_id INTEGER REFERENCES notes ON DELETE CASCADE,
    label_id INTEGER REFERENCES idea_labels ON DELETE CASCADE,
    page_id INTEGER REFERENCES pages ON DELETE CASCADE,
    recording_id INTEGER REFERENCES recordings ON DELETE CASCADE,
    segment_index INTEGER,
    overlap_tokens TEXT,
    tokens TEXT NOT NULL
  ) STRICT;
INSERT INTO search_entries VALUES (1, 1, NULL, NULL, NULL, NULL, NULL, 'budget d ete 预 算');
INSERT INTO search_entries VALUES (5497558138881, NULL, 1, NULL, NULL, NULL, NULL, 'budget label');
INSERT INTO search_entries VALUES (6597069766658, NULL, NULL, 2, NULL, NULL, NULL, 'budget slide');
INSERT INTO search_entries VALUES (7696581656576, NULL, NULL, NULL, 1, 0, 'the budget is fifteen', 'the budget is fifteen');
INSERT INTO sqlite_schema VALUES ('table', 'search_index', 'search_index', 0, 'CREATE VIRTUAL TABLE search_index USING fts5(
    tokens,
    content = '''',
    contentless_delete = 1,
    prefix = ''1 2 3'',
    tokenize = ''ascii tokenchars ''''#$%&+<=>@|~''''''
  )');
CREATE TABLE 'search_index_data'(id INTEGER PRIMARY KEY, block BLOB);
INSERT INTO search_index_data VALUES (1, X'0511');
INSERT INTO search_index_data VALUES (10, X'00000000FF000001010506000501010101010000010201010202000001030101030301010104010104040000010501010505000001');
INSERT INTO search_index_data VALUES (137438953473, X'00000070073062756467657401020201016401020301036574650102040103E7AE970102060103E9A284010205000231620102020101640102030101650102040103E7AE970102060103E9A2840102050003326275010202010265740102040004336275640102020103657465010204040B060808080706060808080709');
INSERT INTO search_index_data VALUES (274877906945, X'00000076073062756467657481A08080808001020201056C6162656C81A0808080800102030002316281A08080808001020201016C81A080808080010203000332627581A08080808001020201026C6181A08080808001020300043362756481A08080808001020201036C616281A0808080800102030411100D0C0E0D0F');
INSERT INTO search_index_data VALUES (412316860417, X'000000D1073062756467657481E0808090800002030105666966747981E0808090800002050102697381E080809080000204010374686581E0808090800002020002316281E08080908000020301016681E08080908000020501016981E08080908000020401017481E080809080000202000332627581E0808090800002030102666981E0808090800002050102697381E0808090800002040102746881E08080908000020200043362756481E080809080000203010366696681E080809080000205010374686581E0808090800002020411100D0E0D0C0C0C0E0D0D0D0F0E');
INSERT INTO search_index_data VALUES (549755813889, X'000000D3073062756467657481E08080908000020301076669667465656E81E0808090800002050102697381E080809080000204010374686581E0808090800002020002316281E08080908000020301016681E08080908000020501016981E08080908000020401017481E080809080000202000332627581E0808090800002030102666981E0808090800002050102697381E0808090800002040102746881E08080908000020200043362756481E080809080000203010366696681E080809080000205010374686581E0808090800002020411120D0E0D0C0C0C0E0D0D0D0F0E');
INSERT INTO search_index_data VALUES (687194767361, X'00000076073062756467657481C0808080800202020105736C69646581C0808080800202030002316281C08080808002020201017381C080808080020203000332627581C0808080800202020102736C81C08080808002020300043362756481C0808080800202020103736C6981C0808080800202030411100D0C0E0D0F');
INSERT INTO search_index_data VALUES (9007611571601408, X'080000000000000100000700000400000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000');
CREATE TABLE 'search_index_idx'(segid, term, pgno, PRIMARY KEY(segid, term)) WITHOUT ROWID;
INSERT INTO search_index_idx VALUES (1, X'', 2);
INSERT INTO search_index_idx VALUES (2, X'', 2);
INSERT INTO search_index_idx VALUES (3, X'', 2);
INSERT INTO search_index_idx VALUES (4, X'', 2);
INSERT INTO search_index_idx VALUES (5, X'', 2);
CREATE TABLE 'search_index_docsize'(id INTEGER PRIMARY KEY, sz BLOB, origin INTEGER);
INSERT INTO search_index_docsize VALUES (1, X'05', 1);
INSERT INTO search_index_docsize VALUES (5497558138881, X'02', 2);
INSERT INTO search_index_docsize VALUES (6597069766658, X'02', 5);
INSERT INTO search_index_docsize VALUES (7696581656576, X'04', 4);
CREATE TABLE 'search_index_config'(k PRIMARY KEY, v) WITHOUT ROWID;
INSERT INTO search_index_config VALUES ('version', 4);
CREATE TABLE recovery_journal (
    notebook_id INTEGER,
    note_id INTEGER,
    modified_at INTEGER
  ) STRICT;
CREATE TABLE page_deletions (page_id INTEGER PRIMARY KEY, note_id INTEGER NOT NULL) STRICT;
DELETE FROM sqlite_sequence;
INSERT INTO sqlite_sequence VALUES ('notebooks', 2);
INSERT INTO sqlite_sequence VALUES ('notes', 1);
INSERT INTO sqlite_sequence VALUES ('pages', 2);
INSERT INTO sqlite_sequence VALUES ('assets', 4);
INSERT INTO sqlite_sequence VALUES ('recordings', 2);
INSERT INTO sqlite_sequence VALUES ('page_change_events', 3);
INSERT INTO sqlite_sequence VALUES ('strokes', 2);
INSERT INTO sqlite_sequence VALUES ('image_items', 1);
INSERT INTO sqlite_sequence VALUES ('idea_labels', 1);
INSERT INTO sqlite_sequence VALUES ('transcript_words', 4);
CREATE INDEX notes_by_notebook ON notes (notebook_id, modified_at);
CREATE INDEX notes_by_modified_at ON notes (modified_at);
CREATE INDEX notes_by_notebook_and_title ON notes (notebook_id, title_rank);
CREATE INDEX notes_by_title ON notes (title_rank);
CREATE INDEX pages_by_note ON pages (note_id, page_index);
CREATE INDEX pages_by_pdf_asset ON pages (pdf_asset_id) WHERE pdf_asset_id IS NOT NULL;
CREATE INDEX pages_to_index ON pages (id) WHERE pdf_asset_id IS NOT NULL AND pdf_text IS NULL;
CREATE INDEX recordings_by_note ON recordings (note_id);
CREATE INDEX recordings_to_finalize ON recordings (id) WHERE needs_finalization = 1;
CREATE INDEX idea_labels_by_recording ON idea_labels (recording_id, audio_offset_ms);
CREATE INDEX idea_labels_by_idea ON idea_labels (recording_id, idea_index);
CREATE INDEX idea_labels_by_page ON idea_labels (page_id);
CREATE INDEX page_change_events_by_recording ON page_change_events (recording_id, audio_offset_ms);
CREATE INDEX page_change_events_by_page ON page_change_events (page_id);
CREATE INDEX strokes_by_page ON strokes (page_id);
CREATE INDEX strokes_by_recording ON strokes (recording_id, audio_offset_ms) WHERE recording_id IS NOT NULL;
CREATE INDEX strokes_by_idea ON strokes (recording_id, audio_offset_ms) WHERE is_idea_start = 1;
CREATE INDEX image_items_by_page ON image_items (page_id);
CREATE INDEX image_items_by_asset ON image_items (asset_id);
CREATE INDEX image_items_by_recording ON image_items (recording_id) WHERE recording_id IS NOT NULL;
CREATE INDEX transcript_words_by_segment ON transcript_words (recording_id, segment_index);
CREATE INDEX transcript_words_by_start ON transcript_words (recording_id, start_ms);
CREATE INDEX search_entries_by_note ON search_entries (note_id) WHERE note_id IS NOT NULL;
CREATE INDEX search_entries_by_label ON search_entries (label_id) WHERE label_id IS NOT NULL;
CREATE INDEX search_entries_by_page ON search_entries (page_id) WHERE page_id IS NOT NULL;
CREATE INDEX search_entries_by_recording ON search_entries (recording_id) WHERE recording_id IS NOT NULL;
CREATE TRIGGER search_entries_after_insert AFTER INSERT ON search_entries BEGIN
    DELETE FROM search_index
    WHERE rowid IN (SELECT id FROM search_entries WHERE id = NEW.id + 1 AND segment_index IS NOT NULL);
    INSERT INTO search_index (rowid, tokens)
    SELECT entry.id, concat_ws(' ', previous.overlap_tokens, entry.tokens)
    FROM search_entries AS entry LEFT JOIN search_entries AS previous ON previous.id = entry.id - 1
    WHERE entry.id BETWEEN NEW.id AND NEW.id + (NEW.segment_index IS NOT NULL);
  END;
CREATE TRIGGER search_entries_after_delete AFTER DELETE ON search_entries BEGIN
    DELETE FROM search_index WHERE rowid = OLD.id;
  END;
CREATE TRIGGER pages_after_delete AFTER DELETE ON pages BEGIN
    INSERT OR IGNORE INTO page_deletions SELECT OLD.id, id FROM notes WHERE id = OLD.note_id;
  END;
PRAGMA writable_schema = RESET;
