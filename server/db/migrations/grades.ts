export const gradesSchema: string[] = [];
