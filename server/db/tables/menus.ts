export interface MenusTables {}
