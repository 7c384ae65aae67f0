export { NoticesScreen as default } from '@/screens/settings/NoticesScreen';
