import { updateSetting } from '@/actions/settings';
import { AppIdentity } from '@/components/app/AppIdentity';
import { NoticePoints } from '@/components/app/NoticePoints';
import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { Banner } from '@/components/feedback/Banner';
import { BareScreen } from '@/components/layout/BareScreen';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

export const FirstLaunchScreen = () => {
  const services = useServices();
  const action = useAction('Your answer was not saved.', 'inline');

  return (
    <BareScreen
      footer={
        <>
          {action.errorMessage !== null && <Banner tone="danger" message={action.errorMessage} />}
          <Button
            label="I understand"
            variant="primary"
            onPress={() => action.run(() => updateSetting(services, 'noticeAcknowledged', true))}
          />
        </>
      }
    >
      <AppIdentity />
      <AppText variant="heading" role="heading">
        Accuracy notice
      </AppText>
      <NoticePoints />
    </BareScreen>
  );
};
