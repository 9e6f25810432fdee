export { ShiftScreen as default } from '@/features/shifts/ShiftScreen';
