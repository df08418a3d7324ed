import { z } from 'zod';

import type { LogFilter } from '@/domain/measurements/logFilter';
import { MEASUREMENT_TOOLS } from '@/domain/measurements/measurement';

const ID_SEPARATOR = ',';

const parametersSchema = z
  .object({
    tool: z.enum(MEASUREMENT_TOOLS),
    fromDate: z.iso.date(),
    toDate: z.iso.date(),
    search: z.string(),
    jobId: z.string(),
    pointId: z.string(),
    ids: z.string().transform((ids) => ids.split(ID_SEPARATOR)),
  })
  .partial();

export const toReportHref = (filter: LogFilter): string => {
  const parameters = Object.entries({ ...filter, ids: filter.ids?.join(ID_SEPARATOR) }).flatMap(
    ([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`),
  );
  return `/report?${parameters.join('&')}`;
};

/** A malformed parameter, which only a link from outside the app can have, matches no entry. */
export const parseReportParameters = (parameters: unknown): LogFilter =>
  parametersSchema.safeParse(parameters).data ?? { ids: [] };
