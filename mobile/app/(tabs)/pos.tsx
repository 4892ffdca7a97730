export { TillScreen as default } from '@/components/till/TillScreen';
