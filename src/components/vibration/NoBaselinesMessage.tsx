import type { ButtonProps } from '@/components/controls/Button';
import { StateMessage } from '@/components/feedback/StateMessage';

interface NoBaselinesMessageProps {
  actions?: ButtonProps[];
}

export const NoBaselinesMessage = ({ actions }: NoBaselinesMessageProps) => (
  <StateMessage
    icon="compare-horizontal"
    title="No baselines yet"
    message="Record a machine while it runs well and tap “Set as baseline”. Later recordings then show how much its vibration has changed."
    actions={actions}
  />
);
