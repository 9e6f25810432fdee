export { WorkspaceTabs as default } from '@/navigation/WorkspaceTabs';
