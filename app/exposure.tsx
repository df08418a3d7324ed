export { ExposureScreen as default } from '@/screens/ExposureScreen';
