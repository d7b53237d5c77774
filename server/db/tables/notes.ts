export interface NotesTables {}
