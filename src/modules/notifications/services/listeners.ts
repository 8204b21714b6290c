import { api } from '@/lib/api';
import type { StartListening } from '@/lib/redux';
import { hasKind, writeSent } from '@/lib/write-queue';

import { startUnregistrationListener } from './pushRegistration';

export function startNotificationsListeners(startListening: StartListening): void {
  startUnregistrationListener(startListening);

  // Without this, the settings would revert between the end of the write and the refetch.
  startListening({
    actionCreator: writeSent,
    effect({ payload: { item } }, { dispatch }) {
      if (!hasKind(item, 'updateAlertPrefs')) return;
      dispatch(
        api.util.upsertQueryEntries([
          { endpointName: 'getAlertPrefs', arg: undefined, value: item.write.alertPrefs },
        ]),
      );
    },
  });
}
