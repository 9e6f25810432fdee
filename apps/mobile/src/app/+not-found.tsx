export { ToStart as default } from '@/navigation/Landing';
