export { NoticeScreen as default } from '@/screens/NoticeScreen';
