import { environmentDescription } from '@/domain/environment/description';
import { levelDescription } from '@/domain/level/description';
import { lightDescription } from '@/domain/light/description';
import { readerDescription } from '@/domain/reader/description';
import { rulerDescription } from '@/domain/ruler/description';
import { soundDescription } from '@/domain/sound/description';
import { vibrationDescription } from '@/domain/vibration/description';

import type { MeasurementTool } from './measurement';
import type { ToolDescription } from './toolDescription';

export const TOOL_DESCRIPTIONS: Record<MeasurementTool, ToolDescription> = {
  light: lightDescription,
  level: levelDescription,
  vibration: vibrationDescription,
  sound: soundDescription,
  environment: environmentDescription,
  ocr: readerDescription,
  ruler: rulerDescription,
};
