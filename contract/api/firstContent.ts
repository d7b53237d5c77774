/** Ids of what the server puts into a guest's first HTML: readable content, and the data behind it. */
export const FIRST_CONTENT_ID = 'first-content';
export const FIRST_DATA_ID = 'first-data';
