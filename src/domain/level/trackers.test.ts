import { computeHeading, computeTilt } from './orientation';
import { createFieldTracker, createGravityTracker } from './trackers';

const toRadians = (angleDeg) => (angleDeg * Math.PI) / 180;

const createGravity = (pitchDeg) => ({
  x: 0,
  y: 9.81 * Math.sin(toRadians(pitchDeg)),
  z: 9.81 * Math.cos(toRadians(pitchDeg)),
});

const createField = (strengthUt, headingDeg = 0) => ({
  x: -strengthUt * Math.sin(toRadians(headingDeg)),
  y: strengthUt * Math.cos(toRadians(headingDeg)),
  z: 0,
});

const runTracker = (tracker, durationS, getVector, rateHz = 50) => {
  for (let index = 0; index <= Math.round(durationS * rateHz); index++) {
    tracker.append({ timestampS: index / rateHz, ...getVector(index / rateHz, index) });
  }
  return tracker.read();
};

describe('createGravityTracker', () => {
  it.each([20, 100, 400])('is halfway through a step after 0.25 s at %d Hz', (rateHz) => {
    const getVector = (timeS) => createGravity(timeS < 1 ? 0 : 2);
    const { gravity } = runTracker(createGravityTracker(), 1.25, getVector, rateHz);
    expect(computeTilt(gravity).pitchDeg).toBeCloseTo(1, 6);
  });

  it.each([
    ['settling', 1, 0],
    ['steady', 2, 0],
    ['settling', 2, 0.5],
    ['moving', 2, 3],
  ])('is %s after %d s of turning at %d°/s', (expected, durationS, rateDegPerS) => {
    const getVector = (timeS) => createGravity(timeS * rateDegPerS);
    expect(runTracker(createGravityTracker(), durationS, getVector).stability).toBe(expected);
  });

  it('has no estimate when the sensor delivers zeros', () => {
    expect(runTracker(createGravityTracker(), 1, () => ({ x: 0, y: 0, z: 0 }))).toBeNull();
  });

  it('skips a sample with a NaN component', () => {
    const getVector = (_timeS, index) => (index === 40 ? { x: NaN, y: 9, z: 0 } : createGravity(3));
    const { gravity } = runTracker(createGravityTracker(), 1, getVector);
    expect(computeTilt(gravity).pitchDeg).toBeCloseTo(3, 9);
  });
});

describe('createFieldTracker', () => {
  it('averages headings of 359° and 1° to 0°', () => {
    const getVector = (_timeS, index) => createField(48, index % 2 === 0 ? 359 : 1);
    const { field } = runTracker(createFieldTracker(), 1, getVector, 64);
    expect(computeHeading(createGravity(0), field)).toBeCloseTo(0, 6);
  });

  it.each([
    ['120 µT for 0.6 s', true, 0.6, () => 120],
    ['15 µT for 0.6 s', true, 0.6, () => 15],
    ['120 µT for 0.4 s', false, 0.4, () => 120],
    ['48 µT', false, 3, () => 48],
    ['a step from 40 to 56 µT', true, 2, (timeS) => (timeS < 1 ? 40 : 56)],
    ['a step from 40 to 54 µT', false, 2, (timeS) => (timeS < 1 ? 40 : 54)],
    ['a drift of 20 µT over 10 s', false, 10, (timeS) => 40 + 2 * timeS],
    ['48 µT, 2.1 s after a magnet', false, 3.1, (timeS) => (timeS < 1 ? 120 : 48)],
    ['48 µT after initial zeros', false, 1, (timeS) => (timeS < 0.2 ? 0 : 48)],
    ['zeros only', true, 1, () => 0],
  ])('after %s, isDisturbed is %s', (_title, expected, durationS, getStrengthUt) => {
    const getVector = (timeS) => createField(getStrengthUt(timeS));
    expect(runTracker(createFieldTracker(), durationS, getVector).isDisturbed).toBe(expected);
  });
});
