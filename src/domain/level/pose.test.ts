import { detectPose } from './pose';

const sinDeg = (angleDeg) => Math.sin((angleDeg * Math.PI) / 180);
const createPitchedGravity = (pitchDeg) => ({
  x: 0,
  y: sinDeg(pitchDeg),
  z: sinDeg(90 - pitchDeg),
});
const createLeftEdgeGravity = (angleDeg) => ({
  x: sinDeg(90 - angleDeg),
  y: sinDeg(angleDeg),
  z: 0,
});

describe('detectPose', () => {
  it.each([
    ['flat', { x: 0, y: 0, z: 1 }],
    ['faceDown', { x: 0, y: 0, z: -1 }],
    ['leftEdge', { x: 1, y: 0, z: 0 }],
    ['rightEdge', { x: -1, y: 0, z: 0 }],
    ['bottomEdge', { x: 0, y: 1, z: 0 }],
    ['topEdge', { x: 0, y: -1, z: 0 }],
  ])('detects %s', (expected, gravity) => {
    expect(detectPose(gravity, 'automatic', null)).toBe(expected);
  });

  it('stays flat on a 60° roof', () => {
    expect(detectPose(createPitchedGravity(60), 'automatic', 'bottomEdge')).toBe('flat');
  });

  it.each(['flat', 'bottomEdge'])('keeps %s between the two thresholds', (previousPose) => {
    expect(detectPose(createPitchedGravity(72), 'automatic', previousPose)).toBe(previousPose);
  });

  it.each([
    [48, 'leftEdge'],
    [52, 'bottomEdge'],
  ])('turned %d° from the left edge is on %s', (angleDeg, expected) => {
    expect(detectPose(createLeftEdgeGravity(angleDeg), 'automatic', 'leftEdge')).toBe(expected);
  });

  it('stays flat against a wall in flat mode', () => {
    expect(detectPose(createPitchedGravity(91), 'flat', null)).toBe('flat');
  });

  it('stays on the long edge at 70° in long edge mode', () => {
    expect(detectPose(createLeftEdgeGravity(70), 'longEdge', null)).toBe('leftEdge');
  });
});
