export { SoundScreen as default } from '@/screens/SoundScreen';
