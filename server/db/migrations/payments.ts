export const paymentsSchema = [
  `create table "charges" (
    "childId" text not null references "children", "month" text not null,
    "amount" integer not null, "paid" integer not null, "edited" boolean not null,
    primary key ("childId", "month"))`,
  `create index "chargesByMonth" on "charges" ("month", "childId", "amount", "paid")`,
  `create table "payments" (
    "id" text primary key, "childId" text not null references "children",
    "enrolmentId" text references "enrolments", "periodMonth" text not null,
    "amount" integer not null, "method" text not null, "paidAt" text not null,
    "recordedBy" text not null references "users", "createdAt" text not null,
    "voidedAt" text, "voidReason" text)`,
  `create index "paymentsByChild" on "payments" ("childId", "periodMonth")`,
];
