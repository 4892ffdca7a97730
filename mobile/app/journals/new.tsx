export { NewJournal as default } from '@/components/journals/JournalEditor';
