export interface CareTables {}
