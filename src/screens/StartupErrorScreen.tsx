import { StateMessage } from '@/components/feedback/StateMessage';
import { BareScreen } from '@/components/layout/BareScreen';
import { NewerDatabaseError } from '@/database/migrations';
import { describeError } from '@/domain/errors';

interface StartupErrorScreenProps {
  error: unknown;
  retry: () => void;
}

export const StartupErrorScreen = ({ error, retry }: StartupErrorScreenProps) => (
  <BareScreen>
    {error instanceof NewerDatabaseError ? (
      <StateMessage
        icon="update"
        iconColor="warning"
        title="Update Plumbline"
        message="Your log was saved by a newer version of the app. Install the latest version to open it. Nothing has been changed or deleted."
      />
    ) : (
      <StateMessage
        icon="database-alert-outline"
        iconColor="danger"
        title="The log could not be opened"
        message={describeError(error, 'Nothing has been changed or deleted.')}
        actions={[{ label: 'Try again', onPress: retry }]}
      />
    )}
  </BareScreen>
);
