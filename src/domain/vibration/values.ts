/** The values of a vibration measurement, in the order of the log and the CSV export. */
export const VIBRATION_VALUES = {
  rms: { label: 'RMS', unit: 'm/s²' },
  peak: { label: 'Peak', unit: 'm/s²' },
  dominantFrequency: { label: 'Dominant frequency', unit: 'Hz' },
  dominantFrequencyPerMinute: { label: 'Dominant frequency per minute', unit: 'rpm' },
  velocityRms: { label: 'Velocity RMS', unit: 'mm/s' },
  velocityBandStart: { label: 'Velocity band from', unit: 'Hz' },
  velocityBandEnd: { label: 'Velocity band to', unit: 'Hz' },
  rmsChange: { label: 'RMS against baseline', unit: '%' },
  frequencyShift: { label: 'Frequency shift', unit: 'Hz' },
  crestFactor: { label: 'Crest factor', unit: '' },
  rmsX: { label: 'RMS x (side to side)', unit: 'm/s²' },
  rmsY: { label: 'RMS y (top to bottom)', unit: 'm/s²' },
  rmsZ: { label: 'RMS z (through the screen)', unit: 'm/s²' },
  sampleRate: { label: 'Sample rate', unit: 'Hz' },
  duration: { label: 'Duration', unit: 's' },
} as const;

export type VibrationValueName = keyof typeof VIBRATION_VALUES;

export const convertHzToRpm = (frequencyHz: number): number => 60 * frequencyHz;
