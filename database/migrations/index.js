import initial from './001-initial';

/** Append-only: the script at index n moves `user_version` from n to n + 1. A released script never changes. */
export const MIGRATIONS = [initial];
