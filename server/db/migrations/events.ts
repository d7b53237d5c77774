export const eventsSchema: string[] = [];
