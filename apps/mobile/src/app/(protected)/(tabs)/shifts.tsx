export { ShiftsScreen as default } from '@/features/shifts/ShiftsScreen';
