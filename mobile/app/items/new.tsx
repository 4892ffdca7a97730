export { NewItem as default } from '@/components/items/ItemEditor';
