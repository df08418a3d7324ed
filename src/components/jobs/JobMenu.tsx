import { router } from 'expo-router';
import { useState } from 'react';

import { endRoute } from '@/actions/inspectionRoute';
import { deleteJob, renameJob, setJobArchived } from '@/actions/jobs';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { OptionSheet, type SheetOption } from '@/components/layout/OptionSheet';
import { navigateBack } from '@/components/layout/ScreenHeader';
import { isRouteInProgress } from '@/domain/jobs/inspectionRoute';
import type { JobOverview } from '@/domain/jobs/jobOverview';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

import { JobNameSheet } from './JobNameSheet';

interface JobMenuProps {
  overview: JobOverview;
  isOpen: boolean;
  onReorder: () => void;
  onClose: () => void;
}

/** A job's commands, and the sheets that they open. */
export const JobMenu = ({ overview, isOpen, onReorder, onClose }: JobMenuProps) => {
  const { job, inspectionRoute, points } = overview;
  const services = useServices();
  const action = useAction('The job was not changed.');
  const [openSheet, setOpenSheet] = useState<'rename' | 'endRoute' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isArchived = job.archivedAt !== null;

  const options: (SheetOption | false)[] = [
    { label: 'Rename', icon: 'pencil-outline', onSelect: () => setOpenSheet('rename') },
    points.length > 1 && { label: 'Reorder points', icon: 'swap-vertical', onSelect: onReorder },
    {
      label: 'Entries in the log',
      icon: 'format-list-bulleted',
      onSelect: () => router.push({ pathname: '/log', params: { jobId: job.id } }),
    },
    isRouteInProgress(inspectionRoute) && {
      label: 'End the route',
      icon: 'stop-circle-outline',
      onSelect: () => setOpenSheet('endRoute'),
    },
    {
      label: isArchived ? 'Restore from archive' : 'Archive',
      icon: 'archive-outline',
      onSelect: () => action.run(() => setJobArchived(services, job, !isArchived)),
    },
    { label: 'All jobs', icon: 'map-marker-path', onSelect: () => router.dismissTo('/jobs') },
    {
      label: 'Delete job',
      icon: 'delete-outline',
      isDestructive: true,
      onSelect: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      {isOpen && (
        <OptionSheet
          title={job.name}
          options={options.filter((option) => option !== false)}
          onClose={onClose}
        />
      )}
      {openSheet === 'rename' && (
        <JobNameSheet
          job={job}
          onSubmit={(name) => renameJob(services, job, name)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'endRoute' && (
        <ConfirmSheet
          title="End the route?"
          message="Its measurements stay in the log. The next route starts at the first point."
          confirmLabel="End route"
          failureMessage="The route was not ended."
          onConfirm={() => endRoute(services, job.id)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${job.name}?`}
          message="Its points, trends and limits are deleted. Its measurements stay in the log, without a point."
          confirmLabel="Delete job"
          failureMessage="The job was not deleted."
          onConfirm={() => deleteJob(services, job.id).then(navigateBack)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
