import { formatDate } from '@/domain/dates';
import type { Calibration } from '@/domain/measurements/measurement';

/** "Set 10 Jan 2027 · Testo 540" */
export const formatProvenance = ({ setAt, reference }: Calibration): string =>
  [`Set ${formatDate(setAt)}`, reference].filter(Boolean).join(' · ');
