import { photo, upload } from './files';

export const newCourse = (branchId, more = {}) => ({
  branchId,
  title: { az: 'Şahmat', en: 'Chess' },
  ageMin: 48,
  ageMax: 72,
  monthlyPrice: '70',
  ...more,
});

export const newService = (branchId, more = {}) => ({
  branchId,
  title: { az: 'Avtobus' },
  price: '90',
  ...more,
});

export const newBranch = (more = {}) => ({
  name: { az: 'Günəş Yasamal' },
  address: 'Şərifzadə 48',
  phone: '012 555 01 02',
  ...more,
});

export const addPhoto = async (client, branchId) =>
  upload(client, `/branches/${branchId}/photos`, {}, await photo());
