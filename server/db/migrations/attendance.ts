export const attendanceSchema = [
  `create table "attendance" (
    "id" text not null, "childId" text not null references "children", "date" text not null,
    "status" text not null, "arrivedAt" text, "leftAt" text, "pickedUpBy" text,
    "recordedBy" text not null references "users", "updatedAt" text not null,
    "revision" text not null, "beforeTap" jsonb, primary key ("childId", "date"))`,
  `create table "visits" (
    "id" text not null, "childId" text not null references "children", "date" text not null,
    "position" integer not null, "arrivedAt" text not null,
    "arrivalAuthorId" text not null references "users", "arrivalCreatedAt" text not null,
    "arrivalEditedAt" text, "leftAt" text, "pickedUpBy" text,
    "departureAuthorId" text references "users", "departureCreatedAt" text,
    "departureEditedAt" text, primary key ("childId", "date", "position"))`,
];
