export const namesOf = (records: { name: string }[]) => records.map(({ name }) => name).join(', ');
