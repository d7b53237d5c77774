import { printAsync } from 'expo-print';

export const printHtml = (html: string) =>
  printAsync({ html }).catch((error: { code?: string }) => {
    // iOS reports a cancelled print dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
