/** In its own module, so that writing a backup does not load zod. */
export const BACKUP_VERSION = 1;
