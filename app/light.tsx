export { LightScreen as default } from '@/screens/LightScreen';
