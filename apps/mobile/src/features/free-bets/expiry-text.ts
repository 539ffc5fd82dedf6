import { dateLabel } from '@/ui';

/** "today 15:00", "3 Feb 19:45" */
export const expiryText = (expiresAt: string): string =>
  dateLabel(new Date(expiresAt), 'datetime').replace(/^\D/, (letter) => letter.toLowerCase());
