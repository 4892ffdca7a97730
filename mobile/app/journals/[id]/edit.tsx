export { EditJournal as default } from '@/components/journals/JournalEditor';
