export const inboxSchema: string[] = [];
