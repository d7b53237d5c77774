export interface GradesTables {}
