export { DeviceList as default } from '@/components/devices/DeviceList';
