export interface PaymentsTables {}
