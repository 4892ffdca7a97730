export { StandingRoute as default } from '@/components/outlook/StandingScreen';
