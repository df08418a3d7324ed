export { JobScreen as default } from '@/screens/JobScreen';
