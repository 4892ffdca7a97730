export { TemplateList as default } from '@/components/reviews/templates/TemplateList';
