import type { Generated } from 'kysely';
import type { Flag } from './values';

export interface PhotoTables {
  photos: {
    id: string;
    jobId: string;
    taskId: string;
    position: number;
    takenAt: string;
    source: 'camera' | 'library' | null;
    addedAt: string | null;
    /** Set with the file. A photo of 0.1.0 has none until it has been cleaned. */
    digest: string | null;
    uploadState: 'pending' | 'uploaded';
    /** The round in which it was last announced. */
    reviewRound: number;
    /** Names the stored photo and its thumbnail. */
    file: string | null;
    /** A review saw it, so its file outlives its removal. */
    judged: Generated<Flag>;
    removedAt: string | null;
  };
}
