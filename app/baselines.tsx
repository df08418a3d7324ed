export { BaselinesScreen as default } from '@/screens/BaselinesScreen';
