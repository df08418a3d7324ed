import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { loadReportOverview } from '@/actions/report';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ReportForm } from '@/components/report/ReportForm';
import { ReportRefusal } from '@/components/report/ReportRefusal';
import { canReportEntries } from '@/domain/report/report';
import { parseReportParameters } from '@/domain/report/reportRoute';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

export const ReportScreen = () => {
  const services = useServices();
  // The parameters object is new on every render, and its JSON is not.
  const parametersJson = JSON.stringify(useLocalSearchParams());
  const filter = useMemo(() => parseReportParameters(JSON.parse(parametersJson)), [parametersJson]);
  const query = useQuery(
    useCallback(() => loadReportOverview(services, filter), [services, filter]),
  );

  if (query.status === 'loaded' && canReportEntries(query.data.entryCount)) {
    return <ReportForm filter={filter} {...query.data} />;
  }
  return (
    <Screen title="PDF report">
      <QueryContent query={query}>
        {({ entryCount }) => <ReportRefusal filter={filter} entryCount={entryCount} />}
      </QueryContent>
    </Screen>
  );
};
