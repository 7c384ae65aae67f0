export { CatsScreen as default } from '@/screens/cats/CatsScreen';
