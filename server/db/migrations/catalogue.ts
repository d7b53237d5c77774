export const catalogueSchema: string[] = [];
