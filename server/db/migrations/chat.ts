export const chatSchema: string[] = [];
