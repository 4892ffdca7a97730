export { NewTemplate as default } from '@/components/reviews/templates/TemplateEditor';
