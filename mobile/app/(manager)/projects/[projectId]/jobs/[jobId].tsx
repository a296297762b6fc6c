export { JobEditorScreen as default } from '@/components/projects/JobEditorScreen';
