export { LabelsScreen as default } from '@/screens/labels/LabelsScreen';
