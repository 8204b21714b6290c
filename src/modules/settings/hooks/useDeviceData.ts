import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppSelector } from '@/lib/redux';
import { selectQueueItems } from '@/lib/write-queue';
import { hasFortuneProfile } from '@/modules/fortune';
import { countWorkEntries } from '@/modules/work-log';

type Stored<Value> = Value | 'loading' | 'unreadable';

interface DeviceData {
  workEntryCount: Stored<number>;
  hasBirthData: Stored<boolean>;
  unsentCount: number;
}

/** Summarizes what the phone stores. Reads it again each time the screen gains focus. */
export function useDeviceData(): DeviceData {
  const [workEntryCount, setWorkEntryCount] = useState<Stored<number>>('loading');
  const [hasBirthData, setHasBirthData] = useState<Stored<boolean>>('loading');
  const unsentCount = useAppSelector((state) => selectQueueItems(state).length);

  useFocusEffect(
    useCallback(() => {
      countWorkEntries().then(setWorkEntryCount, () => setWorkEntryCount('unreadable'));
      hasFortuneProfile().then(setHasBirthData, () => setHasBirthData('unreadable'));
    }, []),
  );

  return { workEntryCount, hasBirthData, unsentCount };
}
