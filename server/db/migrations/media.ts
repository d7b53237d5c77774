export const mediaSchema = [
  `create table "files" (
    "publicId" text primary key, "owner" text not null, "type" text not null,
    "name" text not null, "bytes" integer not null, "width" integer not null,
    "height" integer not null, "durationSec" integer, "thumbhash" text, "createdAt" text not null)`,
  `create table "albums" (
    "id" text primary key, "groupId" text references "groups", "childId" text references "children",
    "title" text not null, "date" text, "createdAt" text not null, "updatedAt" text not null,
    check (("groupId" is null) <> ("childId" is null)))`,
  `create unique index "albumsByDay" on "albums" ("groupId", "date")`,
  `create index "albumsByChild" on "albums" ("childId") where "childId" is not null`,
  `create table "mediaItems" (
    "id" text primary key, "albumId" text not null references "albums",
    "publicId" text not null unique references "files",
    "uploadedBy" text not null references "users", "createdAt" text not null)`,
  `create index "mediaItemsByAlbum" on "mediaItems" ("albumId", "createdAt", "id")`,
  `create table "mediaTags" (
    "itemId" text not null references "mediaItems" on delete cascade,
    "childId" text not null references "children", "albumId" text not null,
    "createdAt" text not null, primary key ("itemId", "childId"))`,
  `create index "mediaTagsByDay" on "mediaTags" ("childId", "createdAt", "itemId")`,
  `create index "mediaTagsByAlbum" on "mediaTags" ("childId", "albumId", "createdAt")`,
  `create index "mediaTagsOfAlbum" on "mediaTags" ("albumId", "childId")`,
  `create index "childrenByPortrait" on "children" ("photoId") where "photoId" is not null`,
];
