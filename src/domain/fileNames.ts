import { lightFormat } from 'date-fns';

/** "measurements-20270203-0905.csv", in local time. */
export const buildTimestampedFileName = (stem: string, date: Date, extension: string): string =>
  `${stem}-${lightFormat(date, 'yyyyMMdd-HHmm')}.${extension}`;

export const getFileName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
