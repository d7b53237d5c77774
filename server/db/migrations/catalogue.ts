export const catalogueSchema = [
  `create table "institution" (
    "id" text primary key, "name" jsonb not null, "about" jsonb not null, "phone" text,
    "links" jsonb not null)`,
  `create table "branchPhotos" (
    "publicId" text primary key, "branchId" text not null references "branches",
    "position" integer not null)`,
  `create index "branchPhotosByBranch" on "branchPhotos" ("branchId", "position")`,
];
