import { useState } from 'react';
import { newId } from '@/services/ids';

/** An idempotency key that lasts while a form is open, so that saving again after a lost reply is safe. */
export function useRequestKey(): string {
  return useState(newId)[0];
}
