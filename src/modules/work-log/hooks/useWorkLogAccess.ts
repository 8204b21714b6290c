import { useEffect, useState } from 'react';

import { useAppSelector } from '@/lib/redux';
import { useMember } from '@/lib/session';

import { hasWorkEntries } from '../services/monthStorage';

type WorkLogAccess = 'checking' | 'granted' | 'signInRequired';

/** Entries belong to the phone, so a visitor needs to sign in only if there are certainly none. */
export function useWorkLogAccess(): WorkLogAccess {
  const isMember = useMember() !== null;
  // Changes after every write, such as an undo or an erase.
  const loadedMonths = useAppSelector((state) => state.workLog.months);
  const [visitorAccess, setVisitorAccess] = useState<WorkLogAccess>('checking');

  useEffect(() => {
    if (!isMember) {
      hasWorkEntries().then(
        (hasEntries) => setVisitorAccess(hasEntries ? 'granted' : 'signInRequired'),
        () => setVisitorAccess('granted'),
      );
    }
  }, [isMember, loadedMonths]);

  return isMember ? 'granted' : visitorAccess;
}
