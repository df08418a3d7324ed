import { useState } from 'react';

import { StateMessage } from '@/components/feedback/StateMessage';
import { navigateBack } from '@/components/layout/ScreenHeader';
import { ExportSheet } from '@/components/log/ExportSheet';
import type { LogFilter } from '@/domain/measurements/logFilter';
import { MAX_REPORT_ENTRY_COUNT } from '@/domain/report/report';
import { formatNounCount } from '@/domain/text/count';

interface ReportRefusalProps {
  filter: LogFilter;
  entryCount: number;
}

/** Why there is no report: no entry, or more than the limit. */
export const ReportRefusal = ({ filter, entryCount }: ReportRefusalProps) => {
  const [isExporting, setIsExporting] = useState(false);
  const backAction = { label: 'Go back', onPress: navigateBack };

  if (entryCount === 0) {
    return (
      <StateMessage
        icon="file-document-outline"
        title="Nothing to report yet"
        message="There are no readings here. Save one from any tool, then come back."
        actions={[backAction]}
      />
    );
  }
  return (
    <>
      <StateMessage
        icon="file-alert-outline"
        iconColor="warning"
        title="Too many for a PDF"
        message={`This covers ${formatNounCount(entryCount, 'reading')}, and a report holds up to ${MAX_REPORT_ENTRY_COUNT}. Export them as CSV, or narrow the dates in the Log and make the report from there.`}
        actions={[{ label: 'Export as CSV', onPress: () => setIsExporting(true) }, backAction]}
      />
      {isExporting && (
        <ExportSheet filter={filter} offersReport={false} onClose={() => setIsExporting(false)} />
      )}
    </>
  );
};
