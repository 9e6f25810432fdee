export { Landing as default } from '@/navigation/Landing';
