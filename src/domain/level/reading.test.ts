import { levelDescription } from './description';
import { computeLevelReading, createLevelDraft } from './reading';
import { createGravityTracker } from './trackers';

const METRIC = { unitSystem: 'metric', decimalSeparator: '.' };
const IMPERIAL = { unitSystem: 'imperial', decimalSeparator: '.' };
const PITCH_ZERO = { key: 'pitchZero', value: 2, setAt: '2027-01-10T09:00:00Z', reference: '' };

const sinDeg = (angleDeg) => Math.sin((angleDeg * Math.PI) / 180);
const cosDeg = (angleDeg) => sinDeg(90 - angleDeg);
const createGravity = (pitchDeg) => ({
  x: 0,
  y: 9.81 * sinDeg(pitchDeg),
  z: 9.81 * cosDeg(pitchDeg),
});
const createField = (field, isDisturbed = false) => ({ field, strengthUt: 48, isDisturbed });

const computeReading = (
  gravity,
  { pose = 'flat', field = null, calibrations = {}, stability = 'steady' } = {},
) => computeLevelReading({ gravity, stability, screenQuarterTurns: 0 }, field, pose, calibrations);

describe('computeLevelReading', () => {
  it('gives 2.0%, 20 mm/m and 1:50 for a pitch of 1.146°', () => {
    expect(computeReading(createGravity(1.146)).values).toMatchObject({
      slope: expect.closeTo(2, 2),
      fall: expect.closeTo(20, 1),
      fallOneIn: expect.closeTo(50, 1),
    });
  });

  it('keeps the sign in the slope but not in the fall', () => {
    expect(computeReading(createGravity(-45)).values).toMatchObject({
      slope: expect.closeTo(-100, 9),
      fall: expect.closeTo(1000, 9),
    });
  });

  it.each([
    [90, 0],
    [81, 9],
    [-85, 5],
  ])('at a pitch of %d° gives %d° from plumb and no percentage', (pitchDeg, fromPlumbDeg) => {
    expect(computeReading(createGravity(pitchDeg)).values).toEqual({
      pitch: expect.closeTo(pitchDeg, 9),
      totalTilt: expect.closeTo(Math.abs(pitchDeg), 9),
      fromPlumb: expect.closeTo(fromPlumbDeg, 9),
    });
  });

  it('has no fall ratio on a level surface', () => {
    expect(computeReading(createGravity(0)).values).not.toHaveProperty('fallOneIn');
  });

  it.each([
    ['leftEdge', { x: cosDeg(3), y: -sinDeg(3), z: 0 }],
    ['rightEdge', { x: -cosDeg(3), y: sinDeg(3), z: 0 }],
    ['bottomEdge', { x: sinDeg(3), y: cosDeg(3), z: 0 }],
    ['topEdge', { x: -sinDeg(3), y: -cosDeg(3), z: 0 }],
  ])('gives +3° on the %s with its right end raised', (pose, gravity) => {
    expect(computeReading(gravity, { pose }).values.edgeAngle).toBeCloseTo(3, 9);
  });

  it('gives degrees from plumb and no percentage for an upright phone', () => {
    const { values } = computeReading(createGravity(86), { pose: 'bottomEdge' });
    expect([values.fromPlumb, values.slope]).toEqual([expect.closeTo(4, 9), undefined]);
  });

  it('measures face down against the horizontal', () => {
    const gravity = { x: -sinDeg(2), y: 0, z: -cosDeg(2) };
    expect(computeReading(gravity, { pose: 'faceDown' }).values.roll).toBeCloseTo(2, 9);
  });

  it('gives the heading of the rear camera on an edge', () => {
    const field = createField({ x: -40, y: 20, z: 0 });
    const { values } = computeReading({ x: 1, y: 0, z: 0 }, { pose: 'leftEdge', field });
    expect([values.cameraHeading, values.heading]).toEqual([90, undefined]);
  });

  it('does not turn the heading with the zero', () => {
    const field = createField({ x: -20, y: 0, z: -40 });
    const calibrations = { pitchZero: { ...PITCH_ZERO, value: 15 } };
    expect(computeReading(createGravity(0), { field, calibrations }).values.heading).toBe(90);
  });

  it('keeps a zero with the hardware when a tablet’s screen rotates', () => {
    const tracker = createGravityTracker();
    // A hardware pitch of 5°, seen from a screen that has turned once.
    tracker.append({
      timestampS: 0,
      x: -9.81 * sinDeg(5),
      y: 0,
      z: 9.81 * cosDeg(5),
      screenQuarterTurns: 1,
    });
    const { values } = computeLevelReading(tracker.read(), null, 'flat', { pitchZero: PITCH_ZERO });
    expect(values).toMatchObject({ pitch: expect.closeTo(0, 9), roll: expect.closeTo(3, 9) });
  });
});

describe('createLevelDraft', () => {
  it('records only the zero of the pose', () => {
    const calibrations = { pitchZero: PITCH_ZERO, leftEdgeZero: { key: 'leftEdgeZero', value: 1 } };
    const draft = createLevelDraft(computeReading(createGravity(3), { calibrations }));
    expect(draft.calibrationSnapshot).toEqual([PITCH_ZERO]);
  });

  it.each([
    [{ stability: 'settling' }, []],
    [{ stability: 'moving' }, ['moving']],
    [{ field: createField({ x: 0, y: 90, z: -80 }, true) }, ['fieldDisturbed']],
  ])('with %j has the flags %j', (options, expected) => {
    expect(createLevelDraft(computeReading(createGravity(3), options)).flags).toEqual(expected);
  });
});

describe('levelDescription', () => {
  it.each([
    ['heading', 359.6, '°', METRIC, '0', '°'],
    ['pitch', -0.04, '°', METRIC, '0.0', '°'],
    ['slope', 2, '%', METRIC, '2.00', '%'],
    ['fall', 20.83, 'mm/m', METRIC, '20.8', 'mm/m'],
    ['fall', 20.83, 'mm/m', IMPERIAL, '0.25', 'in/ft'],
    ['fallOneIn', 52.08, '', METRIC, '1:52', ''],
    ['fallOneIn', 2.47, '', METRIC, '1:2.5', ''],
  ])('formats %s %d %s', (name, value, storedUnit, preferences, text, unit) => {
    expect(levelDescription.formatValue(name, value, storedUnit, preferences)).toMatchObject({
      text,
      unit,
    });
  });

  it('summarizes a flat reading by pitch and slope', () => {
    const field = createField({ x: 0, y: 20, z: -40 });
    const draft = createLevelDraft(computeReading(createGravity(1.1), { field }));
    expect(levelDescription.summarize(draft, METRIC)).toEqual({
      headline: '+1.1° · 1.92%',
      change: null,
      detail: 'roll 0.0° · 0° N',
    });
  });

  it('names the pose of an edge reading', () => {
    const draft = createLevelDraft(computeReading(createGravity(88), { pose: 'bottomEdge' }));
    expect(levelDescription.summarize(draft, METRIC)).toMatchObject({
      headline: '0.0° · 2.0° from plumb',
      detail: 'Bottom edge',
    });
  });
});
