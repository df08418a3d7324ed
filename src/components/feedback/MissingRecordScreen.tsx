import { Screen } from '@/components/layout/Screen';
import { navigateBack } from '@/components/layout/ScreenHeader';
import type { QueryState } from '@/hooks/useQuery';

import { QueryContent } from './QueryContent';
import { StateMessage } from './StateMessage';

interface MissingRecordScreenProps {
  title: string;
  query: QueryState<unknown>;
}

/** The page of one record while it loads, when it fails to load, and when it has been deleted. */
export const MissingRecordScreen = ({ title, query }: MissingRecordScreenProps) => (
  <Screen title={title}>
    <QueryContent query={query}>
      {() => (
        <StateMessage
          icon="delete-empty-outline"
          title={`This ${title.toLowerCase()} no longer exists`}
          actions={[{ label: 'Go back', onPress: navigateBack }]}
        />
      )}
    </QueryContent>
  </Screen>
);
