export const paymentsSchema: string[] = [];
