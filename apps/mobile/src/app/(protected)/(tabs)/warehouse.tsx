export { WarehouseScreen as default } from '@/features/warehouse/WarehouseScreen';
