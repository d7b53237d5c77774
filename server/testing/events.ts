export const eventIn = (branchId, more = {}) => ({
  branchId,
  groupIds: [],
  title: { az: 'Novruz şənliyi', ru: 'Праздник Новруз' },
  startsAt: '2025-03-18T07:00:00.000Z',
  endsAt: '2025-03-18T08:00:00.000Z',
  place: 'Böyük zal',
  ...more,
});
