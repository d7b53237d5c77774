export const sums = { due: '300.00', paid: '100.00', remainder: '200.00' };
export const march = { ...sums, month: '2025-03', status: 'partial', late: true };
const payment = {
  id: 'payment-1',
  amount: '100.00',
  method: 'cash',
  paidAt: '2025-03-05',
  voidReason: null,
};
export const statement = {
  childName: 'Aylin Əliyeva',
  months: [{ ...march, charged: true, edited: false, payments: [payment] }],
  years: [{ year: '2025', ...sums }],
  owed: '200.00',
  enrolments: [],
};
