export { InviteMember as default } from '@/components/settings/Staff';
