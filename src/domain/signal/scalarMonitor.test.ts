import { createScalarMonitor } from './scalarMonitor';

const createClockedMonitor = () => {
  let nowS = 0;
  const monitor = createScalarMonitor({ historyDurationS: 60, getNowS: () => nowS });
  return {
    reset: monitor.reset,
    appendAt: (timeS, value, timestampS = 5000 + timeS) => {
      nowS = timeS;
      monitor.append({ timestampS, value });
    },
    readAt: (timeS) => {
      nowS = timeS;
      return monitor.read();
    },
  };
};

describe('createScalarMonitor', () => {
  it('holds the value of a single event', () => {
    const { appendAt, readAt } = createClockedMonitor();
    appendAt(0, 480);
    expect(readAt(10).value).toBe(480);
  });

  it.each([1, 5, 200])('is halfway through a step after 0.5 s at %d Hz', (rateHz) => {
    const { appendAt, readAt } = createClockedMonitor();
    for (let index = 0; index <= 2.5 * rateHz; index++) {
      appendAt(index / rateHz, index < 2 * rateHz ? 100 : 300);
    }
    expect(readAt(2.5).value).toBeCloseTo(200, 6);
  });

  it('settles exactly one second after a step', () => {
    const { appendAt, readAt } = createClockedMonitor();
    appendAt(0, 100_000);
    appendAt(2, 0);
    expect(readAt(3).value).toBe(0);
  });

  it('times a delayed sample by its sensor timestamp', () => {
    const { appendAt, readAt } = createClockedMonitor();
    appendAt(0, 100);
    appendAt(2.5, 300, 5002);
    expect(readAt(2.5).value).toBeCloseTo(200, 6);
  });

  it.each([0, 9000, NaN])('keeps smoothing after the sensor clock jumps to %d', (timestampS) => {
    const { appendAt, readAt } = createClockedMonitor();
    appendAt(0, 100);
    appendAt(2, 300, timestampS);
    expect(readAt(2.5).value).toBeCloseTo(200, 6);
  });

  it('has no reading while the latest value is NaN', () => {
    const { appendAt, readAt } = createClockedMonitor();
    appendAt(0, 100);
    appendAt(1, NaN);
    expect(readAt(2)).toBeNull();
  });

  it('weights the mean by time', () => {
    const { appendAt, readAt } = createClockedMonitor();
    appendAt(0, 100);
    readAt(0);
    readAt(30);
    appendAt(30, 500);
    expect(readAt(40).statistics).toEqual({ minimum: 100, mean: 200, maximum: 500 });
  });

  it('drops earlier values from the statistics on reset', () => {
    const { appendAt, readAt, reset } = createClockedMonitor();
    appendAt(0, 100);
    readAt(0);
    appendAt(1, 500);
    reset();
    expect(readAt(3).statistics).toEqual({ minimum: 500, mean: 500, maximum: 500 });
  });

  it('limits the history to its duration', () => {
    const { appendAt, readAt } = createClockedMonitor();
    appendAt(0, 100);
    for (let timeS = 0; timeS < 200; timeS++) readAt(timeS);
    expect(readAt(200).history[0]).toEqual({ ageS: 60, value: 100 });
  });
});
