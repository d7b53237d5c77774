export const homeworkSchema: string[] = [];
