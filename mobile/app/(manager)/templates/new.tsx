export { NewTemplateScreen as default } from '@/components/templates/NewTemplateScreen';
