export { PickerScreen as default } from '@/features/auth/PickerScreen';
