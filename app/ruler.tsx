export { RulerScreen as default } from '@/screens/RulerScreen';
