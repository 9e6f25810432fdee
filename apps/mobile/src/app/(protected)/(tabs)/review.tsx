export { ReviewScreen as default } from '@/features/history/ReviewScreen';
