/**
 * One spelling of a name, whatever its case, accents and spacing. It is stricter than search, which
 * would take the twins Ela and Ala, or the groups 2A and 2E, for one.
 */
export const nameKey = (name: string) =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replace(/ə/g, 'e')
    .replace(/ı/g, 'i')
    .replace(/[\p{M}\p{P}\s]/gu, '');
