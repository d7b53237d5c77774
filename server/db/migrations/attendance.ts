export const attendanceSchema: string[] = [];
