export { ConverterScreen as default } from '@/screens/ConverterScreen';
