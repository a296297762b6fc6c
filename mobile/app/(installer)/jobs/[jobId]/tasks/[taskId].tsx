export { TaskRunner as default } from '@/components/tasks/TaskRunner';
