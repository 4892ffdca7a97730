export { ItemList as default } from '@/components/items/ItemList';
