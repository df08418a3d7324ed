import type { IconName } from '@/components/display/Icon';
import type { PointTool } from '@/domain/jobs/job';
import type { MeasurementTool } from '@/domain/measurements/measurement';
import type { SensorId } from '@/domain/sensors';

/** Also the name of the tool's route in app/. */
export type ToolId = PointTool | 'converter';

export interface Tool {
  /** On the tile. */
  title: string;
  subtitle: string;
  /** In the header, where it differs from `title`. */
  screenTitle?: string;
  icon: IconName;
  /** Without it the tool is "not fitted". */
  primarySensor?: SensorId;
}

/** In the order of the Home grid. */
export const TOOLS: Record<ToolId, Tool> = {
  light: {
    title: 'Light',
    subtitle: 'lux, EV',
    icon: 'white-balance-sunny',
    primarySensor: 'light',
  },
  exposure: { title: 'Exposure', subtitle: 'ISO, f, time', icon: 'camera-iris' },
  level: {
    title: 'Level',
    subtitle: 'tilt, heading',
    screenTitle: 'Level and compass',
    icon: 'compass-outline',
    primarySensor: 'accelerometer',
  },
  vibration: {
    title: 'Vibration',
    subtitle: 'RMS, Hz',
    icon: 'vibrate',
    primarySensor: 'accelerometer',
  },
  sound: { title: 'Sound', subtitle: 'dB, Hz', icon: 'waveform' },
  environment: {
    title: 'Environment',
    subtitle: 'hPa, height',
    icon: 'gauge',
    primarySensor: 'barometer',
  },
  reader: {
    title: 'Reader',
    subtitle: 'meter, plate',
    screenTitle: 'Instrument reader',
    icon: 'text-recognition',
  },
  ruler: { title: 'Ruler', subtitle: 'mm, inch', icon: 'ruler' },
  converter: { title: 'Converter', subtitle: 'all units', icon: 'swap-horizontal' },
};

export const TOOL_IDS = Object.keys(TOOLS) as ToolId[];

export const SENSOR_NAMES: Record<SensorId, string> = {
  accelerometer: 'Accelerometer',
  magnetometer: 'Magnetometer',
  light: 'Light sensor',
  barometer: 'Barometer',
  temperature: 'Temperature sensor',
  humidity: 'Humidity sensor',
};

export const getMeasurementIcon = (tool: MeasurementTool): IconName =>
  TOOLS[tool === 'ocr' ? 'reader' : tool].icon;
