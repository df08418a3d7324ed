import { format } from 'date-fns';

/** "10 Jan 2027", in the local time zone. */
export const formatDate = (date: Date | string): string => format(date, 'd MMM yyyy');
