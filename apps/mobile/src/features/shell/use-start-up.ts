import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Services } from '@/platform/services';
import { receiptHref } from '@/routes';
import { describeFailure, orShowFailure } from '@/state/failures';
import { useServices } from '@/state/hooks';
import { readReceipt } from '@/state/reading-actions';
import { openSession, type Session } from '@/state/session';
import { resumeAfterStart } from '@/state/start';

// The shell mounts again after a crash, and one connection must keep one queue.
const sessions = new WeakMap<Services, Session>();

async function resume(session: Session) {
  const recovered = await resumeAfterStart(session);
  if (!recovered) return;
  router.push(receiptHref(recovered), { withAnchor: true });
  await readReceipt(session, recovered);
}

async function start(services: Services): Promise<Session> {
  const running = sessions.get(services);
  if (running) return running;
  const session = await openSession(services);
  sessions.set(services, session);
  void orShowFailure(services, 'Could not finish the last receipt', () => resume(session));
  return session;
}

export function useStartUp() {
  const services = useServices();
  const [outcome, setOutcome] = useState<{ session?: Session; failure?: string } | null>(null);

  useEffect(() => {
    if (outcome) return;
    start(services).then(
      (session) => setOutcome({ session }),
      async (error) => setOutcome({ failure: await describeFailure(services, error) }),
    );
  }, [services, outcome]);

  return { ...outcome, retry: () => setOutcome(null) };
}
