export const BACKUP_APP_ID = 'oakrise';

/** Raise this only when an older release would misread the file. An added field with a default keeps the version. */
export const BACKUP_FORMAT_VERSION = 1;
