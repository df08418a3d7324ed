import { addMinutes, startOfHour, subHours, subWeeks } from 'date-fns';

import { createBaseline } from '@/actions/baselines';
import { createJob } from '@/actions/jobs';
import { insertMeasurements } from '@/database/measurements';
import { insertPoints } from '@/database/points';
import type { AlertLimit, PointTool } from '@/domain/jobs/job';
import { completeDraft } from '@/domain/measurements/completeDraft';
import type { MeasurementDraft } from '@/domain/measurements/measurement';
import { createVibrationDraft } from '@/domain/vibration/draft';
import type { Services } from '@/services/services';
import { markDataChanged } from '@/stores/data.store';

import {
  analyzeSampleMachine,
  createSampleLightDraft,
  createSampleMeterDraft,
} from './sampleReadings';

type SampleServices = Pick<Services, 'database' | 'system'>;

interface SamplePoint {
  name: string;
  tool: PointTool;
  mountingNote: string;
  alertLimit: AlertLimit | null;
  /** The main value in each of eight weeks, oldest first. */
  weeklyValues: number[];
  latestNote?: string;
}

const SHAFT_FREQUENCY_HZ = 24.7;
const MINUTES_PER_POINT = 6;

const limitRms = (value: number): AlertLimit => ({
  valueName: 'rms',
  unit: 'm/s²',
  value,
  direction: 'above',
});

const SAMPLE_POINTS: SamplePoint[] = [
  {
    name: 'Pump 6, drive end',
    tool: 'vibration',
    mountingNote: 'Phone flat on the bearing cap, top edge towards the motor.',
    alertLimit: limitRms(0.7),
    weeklyValues: [0.53, 0.55, 0.52, 0.54, 0.53, 0.55, 0.53, 0.54],
  },
  {
    name: 'Pump 7, drive end',
    tool: 'vibration',
    mountingNote: 'Phone flat on the bearing cap, top edge towards the motor. 1 480 rpm.',
    alertLimit: limitRms(0.7),
    weeklyValues: [0.6, 0.61, 0.59, 0.6, 0.63, 0.62, 0.67, 0.72],
    latestNote: 'warm bearing',
  },
  {
    name: 'Extract fan, motor foot',
    tool: 'vibration',
    mountingNote: 'Press the phone onto the front foot, screen up.',
    alertLimit: null,
    weeklyValues: [0.31, 0.3, 0.33, 0.32, 0.31, 0.34, 0.32, 0.31],
  },
  {
    name: 'Main meter',
    tool: 'reader',
    mountingNote: 'Switch room, left cabinet.',
    alertLimit: null,
    weeklyValues: [3391.4, 3558.9, 3720.2, 3889.7, 4011.3, 4166.8, 4341.5, 4512.6],
  },
  {
    name: 'Workshop bench',
    tool: 'light',
    mountingNote: 'Screen up at the centre of the bench, all lamps on.',
    alertLimit: { valueName: 'illuminance', unit: 'lx', value: 400, direction: 'below' },
    weeklyValues: [512, 505, 498, 502, 481, 470, 462, 450],
  },
];

/** Returns the function that builds a draft from a weekly value. */
const prepareDrafts = async (
  services: SampleServices,
  { name, tool, weeklyValues }: SamplePoint,
  pointId: string,
): Promise<(value: number) => MeasurementDraft> => {
  if (tool === 'light') return createSampleLightDraft;
  if (tool === 'reader') return createSampleMeterDraft;
  const analyze = (rmsMps2: number) => analyzeSampleMachine(rmsMps2, SHAFT_FREQUENCY_HZ);
  const baseline = await createBaseline(services, name, analyze(weeklyValues[0]), pointId);
  return (rmsMps2) => createVibrationDraft(analyze(rmsMps2), baseline);
};

/** Adds the job "Plant 2" with eight weeks of history. */
export const loadSampleJob = async (services: SampleServices): Promise<void> => {
  const { database, system } = services;
  const job = await createJob(services, 'Plant 2');
  const latestRouteStart = startOfHour(subHours(new Date(), 1));

  for (const [position, sample] of SAMPLE_POINTS.entries()) {
    const { weeklyValues, latestNote, ...pointFields } = sample;
    const pointId = system.createId();
    await insertPoints(database, [
      { ...pointFields, id: pointId, jobId: job.id, position, baselineId: null, archivedAt: null },
    ]);
    const createDraft = await prepareDrafts(services, sample, pointId);
    const latestTime = addMinutes(latestRouteStart, position * MINUTES_PER_POINT);

    const measurements = weeklyValues.map((value, weekIndex) => {
      const ageWeeks = weeklyValues.length - 1 - weekIndex;
      return completeDraft(
        { ...createDraft(value), note: ageWeeks === 0 ? latestNote : '' },
        {
          id: system.createId(),
          takenAt: subWeeks(latestTime, ageWeeks).toISOString(),
          deviceModel: system.getDeviceInfo().model,
          pointId,
        },
      );
    });
    await insertMeasurements(database, measurements);
  }
  markDataChanged();
};
