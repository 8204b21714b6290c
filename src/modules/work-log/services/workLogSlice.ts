import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getKoreaDate } from '@/lib/korea-time';
import type { AppThunk } from '@/lib/redux';
import { createSerialExecutor } from '@/lib/storage';

import { planDelete, planPaidStatus, planRestore, planSave } from './monthChanges';
import { getMonthOfDate } from './months';
import {
  listStoredMonths,
  mergeMonths,
  readMonths,
  removeMonths,
  writeMonths,
  type EntriesByMonth,
  type MonthReadResults,
} from './monthStorage';
import type { WorkEntry } from './workEntry';

interface WorkLogState {
  /** The months read so far. A change appears here only after storage has accepted it. */
  months: MonthReadResults;
  /** Null follows the current month. */
  selectedMonth: string | null;
}

const initialState: WorkLogState = { months: {}, selectedMonth: null };

const workLogSlice = createSlice({
  name: 'workLog',
  initialState,
  reducers: {
    monthsUpdated(state, { payload }: PayloadAction<MonthReadResults>) {
      Object.assign(state.months, payload);
    },
    monthSelected(state, { payload }: PayloadAction<string | null>) {
      state.selectedMonth = payload;
    },
  },
});

const { monthsUpdated, monthSelected } = workLogSlice.actions;

export const workLogReducers = { workLog: workLogSlice.reducer };

/** AsyncStorage is process-wide, so its read-modify-write lock is too. */
const runSerially = createSerialExecutor();

type StorageThunk = AppThunk<Promise<void>>;

export function showMonth(month: string): AppThunk {
  return (dispatch) => {
    const isCurrentMonth = month === getMonthOfDate(getKoreaDate(Date.now()));
    dispatch(monthSelected(isCurrentMonth ? null : month));
  };
}

/** Reads those of `months` that are not in the store yet or were unreadable. */
export function loadMonths(months: readonly string[]): StorageThunk {
  return (dispatch, getState) =>
    runSerially(async () => {
      const missingMonths = months.filter((month) => !getState().workLog.months[month]);
      if (missingMonths.length > 0) {
        dispatch(monthsUpdated(await readMonths(missingMonths)));
      }
    });
}

/** Reads the newest `monthCount` stored months. */
export function loadStoredMonths(monthCount: number): StorageThunk {
  return async (dispatch) => dispatch(loadMonths((await listStoredMonths()).slice(0, monthCount)));
}

export function saveEntry(entry: WorkEntry, previousDate: string = entry.date): StorageThunk {
  return applyChange(() => planSave(entry, previousDate));
}

export function deleteEntry(entry: WorkEntry): StorageThunk {
  return applyChange(() => planDelete(entry));
}

export function setPaidStatus(entries: readonly WorkEntry[], isPaid: boolean): StorageThunk {
  return applyChange(() => planPaidStatus(entries, isPaid));
}

export function restoreEntries(backupEntries: readonly WorkEntry[]): StorageThunk {
  return applyChange(() => planRestore(backupEntries));
}

export function eraseWorkLog(): StorageThunk {
  return (dispatch, _getState, { services }) =>
    runSerially(async () => {
      await services.files.deleteCachedFiles();
      const months = await listStoredMonths();
      await removeMonths(months);
      dispatch(monthsUpdated(await readMonths(months)));
    });
}

/** Erases those of `months` that are still unreadable, and loads the others. */
export function eraseUnreadableMonths(months: readonly string[]): StorageThunk {
  return (dispatch) =>
    runSerially(async () => {
      await removeMonths(mergeMonths(await readMonths(months)).unreadableMonths);
      dispatch(monthsUpdated(await readMonths(months)));
    });
}

function applyChange(planChange: () => Promise<EntriesByMonth>): StorageThunk {
  return (dispatch) =>
    runSerially(async () => {
      const changedMonths = await planChange();
      await writeMonths(changedMonths);
      dispatch(monthsUpdated(changedMonths));
    });
}
