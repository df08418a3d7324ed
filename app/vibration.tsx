export { VibrationScreen as default } from '@/screens/VibrationScreen';
