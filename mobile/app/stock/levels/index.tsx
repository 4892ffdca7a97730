export { LevelList as default } from '@/components/outlook/LevelList';
