import { type Href, router } from 'expo-router';
import { shieldTap } from '@/stores/tapShield';

/** Back, or to `parent` when the screen was opened by a link or a reload. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export function openJob(jobId: string): void {
  shieldTap();
  router.push(`/jobs/${jobId}`);
}

export function openTask({ jobId, id }: { jobId: string; id: string }): void {
  shieldTap();
  router.push(`/jobs/${jobId}/tasks/${id}`);
}

export function openTroubleshoot({ jobId, id }: { jobId: string; id: string }): void {
  shieldTap();
  router.push(`/jobs/${jobId}/troubleshoot/${id}`);
}

/** Opens a top-level screen with only Today beneath it, so Back leads home and old screens do not pile up. */
export function openSection(href: Href): void {
  shieldTap();
  router.dismissTo('/');
  if (href !== '/') router.push(href);
}
