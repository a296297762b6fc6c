import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Tone } from '@/constants/theme';

export interface Outcome {
  verb: 'approved' | 'sent back';
  icon: LucideIcon;
  tone: Tone;
  memberId: string;
  memberName: string;
}

const APPROVED = { verb: 'approved', icon: CircleCheck, tone: 'done' } as const;
const SENT_BACK = { verb: 'sent back', icon: Undo2, tone: 'failed' } as const;

/** What took the unit out of the queue, and who. Undefined for one that is in it, or has never been. */
export function outcomeOf({ status, reviews, history }: JobDetail): Outcome | undefined {
  const review = reviews.at(-1);
  const reviewer = review && { memberId: review.reviewerId, memberName: review.reviewerName };
  if (status === 'approved' || status === 'completed') return reviewer && { ...APPROVED, ...reviewer };
  if (status !== 'rejected') return undefined;
  const sendBack = history.find(({ kind, round }) => kind === 'sent_back' && round > (review?.round ?? 0));
  const cause = review?.outcome === 'rejected' ? reviewer : sendBack;
  return cause && { ...SENT_BACK, memberId: cause.memberId, memberName: cause.memberName };
}
