export { JournalList as default } from '@/components/journals/JournalList';
