export { PointScreen as default } from '@/screens/PointScreen';
