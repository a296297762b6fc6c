export { EditTemplateScreen as default } from '@/components/templates/EditTemplateScreen';
