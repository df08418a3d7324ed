import { computeTilt } from './orientation';
import { applyZero, computeZero, validateZero } from './zero';

const sinDeg = (angleDeg) => Math.sin((angleDeg * Math.PI) / 180);
const cosDeg = (angleDeg) => Math.cos((angleDeg * Math.PI) / 180);

const createGravity = (pitchDeg, rollDeg = 0) => ({
  x: -cosDeg(pitchDeg) * sinDeg(rollDeg),
  y: sinDeg(pitchDeg),
  z: cosDeg(pitchDeg) * cosDeg(rollDeg),
});

const createLeftEdgeGravity = (angleDeg, leanDeg = 0) => ({
  x: cosDeg(angleDeg) * cosDeg(leanDeg),
  y: -sinDeg(angleDeg),
  z: cosDeg(angleDeg) * sinDeg(leanDeg),
});

const computeZeroedTilt = (gravity, pose, values) => {
  const calibrations = Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, { key, value }]),
  );
  return computeTilt(applyZero(gravity, pose, calibrations));
};

describe('applyZero', () => {
  it('reads level in the attitude that was zeroed', () => {
    const gravity = createGravity(12, -9);
    expect(computeZeroedTilt(gravity, 'flat', computeZero(gravity, 'flat')).tiltDeg).toBeCloseTo(
      0,
      9,
    );
  });

  it('rotates: a pitch zero leaves the pitch of a phone rolled by 90° unchanged', () => {
    const tilt = computeZeroedTilt(createGravity(0, 90), 'flat', { pitchZero: 10, rollZero: 0 });
    expect(tilt.pitchDeg).toBeCloseTo(0, 9);
  });

  it('gives the true angle between the zeroed and the current attitude', () => {
    const tilt = computeZeroedTilt(createGravity(0, 40), 'flat', { pitchZero: 15, rollZero: 0 });
    expect(cosDeg(tilt.tiltDeg)).toBeCloseTo(cosDeg(15) * cosDeg(40), 9);
  });

  it('subtracts the zero of the edge that the phone rests on', () => {
    const values = { leftEdgeZero: 0.5, rightEdgeZero: 3, pitchZero: 7 };
    expect(computeZeroedTilt(createLeftEdgeGravity(2), 'leftEdge', values).pitchDeg).toBeCloseTo(
      1.5,
      9,
    );
  });

  it('reads level on an edge that was zeroed while the screen leaned', () => {
    const gravity = createLeftEdgeGravity(4, 12);
    const tilt = computeZeroedTilt(gravity, 'leftEdge', computeZero(gravity, 'leftEdge'));
    expect(tilt.pitchDeg).toBeCloseTo(0, 9);
  });

  it('applies no zero face down', () => {
    const tilt = computeZeroedTilt({ x: 0, y: 0, z: -1 }, 'faceDown', {
      pitchZero: 5,
      rollZero: 5,
    });
    expect(tilt.tiltDeg).toBeCloseTo(0, 9);
  });
});

describe('validateZero', () => {
  it.each([
    ['pitch', createGravity(16), 'flat'],
    ['roll', createGravity(0, -16), 'flat'],
    ['an edge angle', createLeftEdgeGravity(16), 'leftEdge'],
  ])('refuses %s of 16° with the reason', (_title, gravity, pose) => {
    expect(validateZero(gravity, pose, '.')).toBe(
      'The phone is tilted 16.0°. Zero works within ±15° of level.',
    );
  });

  it('accepts 14.9° on both axes', () => {
    expect(validateZero(createGravity(14.9, 14.9), 'flat', '.')).toBeNull();
  });

  it('refuses face down', () => {
    expect(validateZero({ x: 0, y: 0, z: -1 }, 'faceDown', '.')).toMatch(/face up/);
  });
});
