import { router } from 'expo-router';
import { useCallback } from 'react';

import { exportCsv } from '@/actions/exportCsv';
import { Button } from '@/components/controls/Button';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { AppText } from '@/components/display/AppText';
import { Section } from '@/components/display/Section';
import { Banner } from '@/components/feedback/Banner';
import { QueryContent } from '@/components/feedback/QueryContent';
import { TaskProgress } from '@/components/feedback/TaskProgress';
import { Sheet } from '@/components/layout/Sheet';
import { countLogEntries } from '@/database/log';
import type { LogFilter } from '@/domain/measurements/logFilter';
import { toReportHref } from '@/domain/report/reportRoute';
import { formatEntryCount } from '@/domain/text/count';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTask } from '@/hooks/useTask';

interface ExportSheetProps {
  /** Must keep its identity between renders. */
  filter: LogFilter;
  offersReport?: boolean;
  onClose: () => void;
}

const describeScope = (filter: LogFilter): string => {
  if (filter.ids) return 'Your selection';
  return Object.values(filter).some(Boolean) ? 'The current filter' : 'The whole log';
};

export const ExportSheet = ({ filter, offersReport = true, onClose }: ExportSheetProps) => {
  const services = useServices();
  const [separator] = useSetting('csvSeparator');
  const [unitSystem] = useSetting('unitSystem');
  const [hasExtraColumns, setHasExtraColumns] = useSetting('csvExtraColumns');
  const task = useTask('The CSV file was not exported.');
  const query = useQuery(
    useCallback(
      async () => ({
        entryCount: await countLogEntries(services.database, filter),
        flaggedCount: await countLogEntries(services.database, { ...filter, isFlagged: true }),
      }),
      [services, filter],
    ),
  );

  const startExport = async (): Promise<void> => {
    const csvOptions = { separator, unitSystem, hasExtraColumns };
    if (await task.run((options) => exportCsv(services, filter, csvOptions, options))) onClose();
  };

  const openReport = (): void => {
    onClose();
    router.push(toReportHref(filter));
  };

  const buttons = (
    <>
      {task.errorMessage !== null && <Banner tone="danger" message={task.errorMessage} />}
      <Button
        label="Export CSV"
        icon="file-delimited-outline"
        variant="primary"
        isDisabled={query.status !== 'loaded'}
        onPress={startExport}
      />
      {offersReport && <Button label="PDF report" icon="file-chart-outline" onPress={openReport} />}
    </>
  );

  return (
    <Sheet
      title={
        query.status === 'loaded' ? `Export ${formatEntryCount(query.data.entryCount)}` : 'Export'
      }
      onClose={onClose}
      footer={task.isRunning ? <TaskProgress label="Writing the CSV file" task={task} /> : buttons}
    >
      <QueryContent query={query}>
        {({ flaggedCount }) => (
          <>
            <AppText color="secondary">
              {describeScope(filter)}, in {unitSystem} units, separated by{' '}
              {separator === ',' ? 'commas' : 'semicolons'}.
            </AppText>
            {flaggedCount > 0 && !hasExtraColumns && (
              <Banner
                tone="warning"
                message={`The CSV will leave out the quality flags of ${formatEntryCount(flaggedCount)}. Turn on Extra columns to keep them.`}
              />
            )}
            <Section>
              <SwitchRow
                title="Extra columns"
                subtitle="Flags, local time, device model, photo, job and point"
                isOn={hasExtraColumns}
                onChange={setHasExtraColumns}
              />
            </Section>
          </>
        )}
      </QueryContent>
    </Sheet>
  );
};
