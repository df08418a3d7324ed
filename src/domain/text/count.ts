import { formatFixed } from '@/domain/numbers/format';

/** "1 200" */
export const formatCount = (count: number): string => formatFixed(count, 0, '.');

/** "1 photo" or "1 200 photos" */
export const formatNounCount = (count: number, singular: string, plural = `${singular}s`): string =>
  `${formatCount(count)} ${count === 1 ? singular : plural}`;

export const formatEntryCount = (count: number): string =>
  formatNounCount(count, 'entry', 'entries');
