export { PosScreen as default } from '@/features/pos/PosScreen';
