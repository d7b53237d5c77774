export interface AnnouncementsTables {}
