export interface HomeworkTables {}
