export const notesSchema: string[] = [];
