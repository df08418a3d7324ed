import { format } from 'date-fns';

import type { Calibration } from '@/domain/measurements/measurement';

/** "Set 10 Jan 2027 · Testo 540" */
export const formatProvenance = ({ setAt, reference }: Calibration): string =>
  [`Set ${format(setAt, 'd MMM yyyy')}`, reference].filter(Boolean).join(' · ');
