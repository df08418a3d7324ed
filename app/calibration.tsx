export { CalibrationScreen as default } from '@/screens/CalibrationScreen';
