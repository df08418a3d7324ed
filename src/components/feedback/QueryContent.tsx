import type { ReactNode } from 'react';

import type { QueryState } from '@/hooks/useQuery';

import { LoadingState } from './LoadingState';
import { StateMessage } from './StateMessage';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading and error states, and otherwise its data. */
export const QueryContent = <Data,>({ query, children }: QueryContentProps<Data>) => {
  if (query.status === 'loading') return <LoadingState />;
  if (query.status === 'loaded') return children(query.data);
  return (
    <StateMessage
      icon="database-alert-outline"
      iconColor="danger"
      title="This could not be loaded"
      message="Nothing has been changed or deleted."
      actions={[{ label: 'Try again', onPress: query.retry }]}
    />
  );
};
