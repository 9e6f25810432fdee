export { PrintersScreen as default } from '@/features/receipts/PrintersScreen';
