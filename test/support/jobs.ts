import { createJob } from '@/actions/jobs';
import { addPoints } from '@/actions/points';

/** Creates the job "Plant 2" with one point per entry of `toolsByPointName`. */
export const seedJob = async (services, toolsByPointName) => {
  const job = await createJob(services, 'Plant 2');
  const points = [];
  for (const [name, tool] of Object.entries(toolsByPointName)) {
    points.push(...(await addPoints(services, job.id, [name], tool)));
  }
  return { job, points };
};

export const LIGHT_DRAFT = {
  tool: 'light',
  values: { illuminance: 450 },
  units: { illuminance: 'lx' },
};
