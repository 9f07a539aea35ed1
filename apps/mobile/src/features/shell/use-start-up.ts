import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Services } from '@/platform/services';
import { receiptHref } from '@/routes';
import { describeFailure, orShowFailure } from '@/state/failures';
import { useServices } from '@/state/hooks';
import { readReceipt } from '@/state/reading-actions';
import { openSession, type Session } from '@/state/session';
import { recoverPendingSource } from '@/state/source-actions';
import { resumeAfterStart } from '@/state/start';

// The shell mounts again after a crash or in a new activity. One connection must keep one queue.
const sessions = new WeakMap<Services, Session>();

async function resume(session: Session, isNew: boolean) {
  const recovered = await (isNew ? resumeAfterStart(session) : recoverPendingSource(session));
  if (!recovered) return;
  router.push(receiptHref(recovered), { withAnchor: true });
  await readReceipt(session, recovered);
}

async function start(services: Services): Promise<Session> {
  const running = sessions.get(services);
  const session = running ?? (await openSession(services));
  sessions.set(services, session);
  void orShowFailure(services, 'Could not finish the last receipt', () =>
    resume(session, !running),
  );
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
