import { computeReversal, validateReversalPosition } from './reversal';

const createPosition = (pose, angleDeg, heading?) => {
  const [sin, cos] = [Math.sin, Math.cos].map((compute) => compute((angleDeg * Math.PI) / 180));
  const gravity = pose === 'flat' ? { x: 0, y: sin, z: cos } : { x: cos, y: -sin, z: 0 };
  return { pose, gravity, values: { heading } };
};

describe('computeReversal', () => {
  it.each([
    ['flat', 'pitchZero'],
    ['leftEdge', 'leftEdgeZero'],
  ])('splits +1.5° and −0.7° into bias 0.4° and surface 1.1° in pose %s', (pose, key) => {
    expect(computeReversal(createPosition(pose, 1.5), createPosition(pose, -0.7))).toMatchObject({
      zero: { [key]: expect.closeTo(0.4, 9) },
      surfaceDeg: expect.closeTo(1.1, 9),
    });
  });

  it('finds the roll bias in the same two readings', () => {
    const [first, second] = [3, -4].map((rollDeg) => ({
      pose: 'flat',
      gravity: { x: -Math.tan((rollDeg * Math.PI) / 180), y: 0, z: 1 },
    }));
    expect(computeReversal(first, second).zero.rollZero).toBeCloseTo(-0.5, 9);
  });
});

describe('validateReversalPosition', () => {
  const first = createPosition('flat', 1.5, 10);

  it.each([
    ['another pose', createPosition('leftEdge', 1, 190), /same pose: flat/],
    ['a phone that has not moved', createPosition('flat', 1.5, 12), /not been turned/],
    ['a tilt beyond 15°', createPosition('flat', -20, 190), /within ±15°/],
  ])('refuses %s', (_title, second, expected) => {
    expect(validateReversalPosition(second, first, '.')).toMatch(expected);
  });

  it.each([
    ['equal readings on a level surface', createPosition('flat', 1.5, 190)],
    ['equal readings without a compass', createPosition('flat', 1.5)],
    ['a changed reading whose heading is stuck', createPosition('flat', -0.7, 10)],
  ])('accepts %s', (_title, second) => {
    expect(validateReversalPosition(second, first, '.')).toBeNull();
  });
});
