import { createStore } from 'zustand/vanilla';

import { NoReply, Refused } from '@/api/client';
import type { Tone } from '@/theme/tokens';

import { CartProblem } from './cart';
import { AlreadyDone } from './order-actions';

export interface Toast {
  tone: Tone;
  message: string;
}

export const latestToast = createStore<Toast | null>(() => null);

export function tell(tone: Tone, message: string) {
  latestToast.setState({ tone, message }, true);
}

export function wordsFor(error: unknown): string {
  const explained = [Refused, NoReply, CartProblem].some((kind) => error instanceof kind);
  if (explained) return (error as Error).message;
  console.error(error);
  return 'Something went wrong. Try again.';
}

export function tellFailure(error: unknown) {
  tell(error instanceof AlreadyDone ? 'notice' : 'bad', wordsFor(error));
}
