export const menusSchema: string[] = [];
