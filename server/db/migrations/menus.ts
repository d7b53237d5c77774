export const menusSchema = [
  `create table "menuDays" (
    "branchId" text not null references "branches", "date" text not null, "meals" jsonb not null,
    primary key ("branchId", "date"))`,
];
