import type { TaskType } from '@smart-home/domain/schemas/taskDefinition';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ScanLine from 'lucide-react-native/icons/scan-line';

export const TASK_TYPE: Record<TaskType, { label: string; icon: LucideIcon }> = {
  checklist: { label: 'Checklist', icon: ListChecks },
  photo: { label: 'Photo', icon: Camera },
  pairing: { label: 'Device pairing', icon: ScanLine },
  note: { label: 'Note', icon: NotebookPen },
  move_in: { label: 'Move-in', icon: KeyRound },
};
