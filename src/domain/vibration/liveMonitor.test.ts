import { createSine } from '../../../test/support/vibrationRecording';
import { createLiveMonitor } from './liveMonitor';

const readAfter = (durationS, getY) => {
  const monitor = createLiveMonitor();
  for (let index = 0; index < durationS * 500; index++) {
    const timestampS = index / 500;
    monitor.append({ timestampS, x: 0, y: getY(timestampS), z: 9.81 });
  }
  return monitor.read();
};

describe('createLiveMonitor', () => {
  it.each([0, 0.1])('has no reading after %p s', (durationS) => {
    expect(readAfter(durationS, createSine(25))).toBeNull();
  });

  it('covers only the last second', () => {
    const getY = (timeS) => createSine(25, timeS < 2.5 ? 10 : 1)(timeS);
    expect(readAfter(5, getY).rmsMps2).toBeCloseTo(0.707, 2);
  });

  it('measures the sample rate', () => {
    expect(readAfter(1, createSine(25)).sampleRateHz).toBeCloseTo(500);
  });

  it('draws the axis that vibrates most', () => {
    expect(readAfter(1, createSine(25)).waveform.axisName).toBe('y');
  });

  it('keeps a one-sample impact in the reduced waveform', () => {
    const { points } = readAfter(1, (timeS) => (timeS === 0.502 ? 8 : 0)).waveform;
    expect(points).toContainEqual({ timeS: 0.502, accelerationMps2: expect.closeTo(8, 1) });
  });
});
