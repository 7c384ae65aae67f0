export { NewCatScreen as default } from '@/screens/catEdit/NewCatScreen';
