export const careSchema: string[] = [];
