import type { ReactNode } from 'react';

import { ControlBar, type ToolControls } from '@/components/controls/ControlBar';
import { PointBar } from '@/components/jobs/PointBar';
import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { useIsSensorMissing } from '@/hooks/useIsSensorMissing';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useJobsStore } from '@/stores/jobs.store';

import { type ToolId, TOOLS } from './registry';
import { NotFittedMessage } from './SensorMessages';
import { type Status, StatusIndicators } from './StatusIndicators';
import { ToolRail } from './ToolRail';

interface ToolLayoutProps extends Pick<ScreenProps, 'actions' | 'leadingAction' | 'isScrollable'> {
  toolId: ToolId;
  statuses?: Status[];
  controls?: ToolControls;
  /** Below the explanation that replaces the tool when its primary sensor is not fitted. */
  notFittedContent?: ReactNode;
  children: ReactNode;
}

/** The frame of every tool: status indicators, content, the active point and the controls. */
export const ToolLayout = ({
  toolId,
  statuses = [],
  controls,
  notFittedContent,
  children,
  ...screenProps
}: ToolLayoutProps) => {
  const { title, screenTitle = title, primarySensor } = TOOLS[toolId];
  const isWide = useIsWideWindow();
  const isSensorMissing = useIsSensorMissing(primarySensor);
  const hasJob = useJobsStore(({ currentJob }) => currentJob !== null);

  const rail = isWide && <ToolRail openToolId={toolId} />;
  // Also shown when the tool cannot measure, so that a route's point can be skipped.
  const pointBar = hasJob && toolId !== 'converter' && <PointBar openToolId={toolId} />;

  if (primarySensor && isSensorMissing) {
    return (
      <Screen title={screenTitle} leftBar={rail} footer={pointBar}>
        <NotFittedMessage toolId={toolId} sensorId={primarySensor} />
        {notFittedContent}
      </Screen>
    );
  }

  const controlBar = controls && <ControlBar controls={controls} isVertical={isWide} />;
  const bottomControlBar = !isWide && controlBar;

  return (
    <Screen
      {...screenProps}
      title={screenTitle}
      subheader={statuses.length > 0 && <StatusIndicators statuses={statuses} />}
      leftBar={rail}
      rightBar={isWide && controlBar}
      footer={
        (pointBar || bottomControlBar) && (
          <>
            {pointBar}
            {bottomControlBar}
          </>
        )
      }
    >
      {children}
    </Screen>
  );
};
