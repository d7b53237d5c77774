export const announcementsSchema: string[] = [];
