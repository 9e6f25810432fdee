export { CapturesScreen as default } from '@/features/captures/CapturesScreen';
