import { useState } from 'react';
import { newId } from '@/services/ids';

/** One key for as long as a form is open, so that sending it again after a lost reply does nothing twice. */
export function useRequestKey(): { idempotencyKey: string } {
  return useState(() => ({ idempotencyKey: newId() }))[0];
}
