export { LevelScreen as default } from '@/screens/LevelScreen';
