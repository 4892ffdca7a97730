export { MemberTabs as default } from '@/components/layout/MemberTabs';
