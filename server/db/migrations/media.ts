export const mediaSchema: string[] = [];
