import { CODE_MINUTES, MINUTE } from '@rdt/core';
import { useEffect, useRef, useState } from 'react';

import { authApi } from '@/lib/auth/auth-api';
import { awaitedCode } from '@/lib/auth/stored-tokens';
import { reportError } from '@/lib/diagnostics/report-error';
import { Failure } from '@/lib/errors';
import { unlockWithCode } from '@/stores/session-store';

import { useOwedDeletion } from './use-owed-deletion';

type Step =
  | { name: 'welcome' | 'email'; email: string }
  | { name: 'code'; email: string; sentAt: number; tries: number };

const WELCOME: Step = { name: 'welcome', email: '' };

/** The owner leaves to read their mail, and the phone may close the app meanwhile. */
async function resumedStep(): Promise<Step> {
  const awaited = await awaitedCode.read();
  if (!awaited) return WELCOME;
  if (Date.now() - awaited.sentAt < CODE_MINUTES * MINUTE) return { name: 'code', ...awaited };
  await awaitedCode.write(null);
  return { name: 'email', email: awaited.email };
}

/** From the welcome to a signed-in owner. A reply counts only while its step is still on show. */
export function useSignInSteps() {
  const deletion = useOwedDeletion();
  const [step, setStep] = useState<Step | null>(null);
  const visit = useRef(new AbortController());

  useEffect(() => {
    resumedStep().then(setStep, (error: unknown) => {
      reportError(error);
      setStep(WELCOME);
    });
  }, []);

  function goTo(next: Step) {
    visit.current.abort();
    visit.current = new AbortController();
    setStep(next);
    awaitedCode.write(next.name === 'code' ? next : null).catch(reportError);
  }

  async function sendCode(email: string) {
    const { signal } = visit.current;
    // First, or the deletion could later remove the account that this sign-in opens.
    await deletion.settle();
    await authApi.requestCode(email);
    if (!signal.aborted) goTo({ name: 'code', email, sentAt: Date.now(), tries: 0 });
  }

  async function tryCode(code: string) {
    if (step?.name !== 'code') return;
    const { signal } = visit.current;
    await unlockWithCode(step.email, code, signal).catch((error: unknown) => {
      if (signal.aborted) return;
      const isWrong = error instanceof Failure && error.code === 'invalidCode';
      if (isWrong) goTo({ ...step, tries: step.tries + 1 });
      throw error;
    });
  }

  return { step, goTo, sendCode, tryCode, deletion };
}
