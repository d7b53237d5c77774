import { useMutation } from '@tanstack/react-query';
import { requestBytes, type Call } from '../services/api';
import { saveBytes } from '../services/files/saveBytes';

export const useExportCharges = () =>
  useMutation({
    async mutationFn(query: Call<'GET /charges/export'>['query']) {
      const bytes = await requestBytes('GET /charges/export', { query });
      await saveBytes(bytes, `payments-${query.month}.csv`, 'text/csv');
    },
  });
