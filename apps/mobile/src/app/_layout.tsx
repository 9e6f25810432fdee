export { Root as default, ErrorBoundary } from '@/navigation/Root';
