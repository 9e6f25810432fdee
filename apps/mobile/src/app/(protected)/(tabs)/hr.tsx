export { HrScreen as default } from '@/features/hr/HrScreen';
