export { InboxSettings as default } from '@/components/inbox/InboxSettings';
