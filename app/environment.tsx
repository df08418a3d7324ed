export { EnvironmentScreen as default } from '@/screens/EnvironmentScreen';
