import AsyncStorage from '@react-native-async-storage/async-storage';

/** Awaits `beforeWrite` in the next multiSet of `month`, after that call's other keys are written. */
function interceptNextWrite(month, beforeWrite) {
  const writePairs = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementation(async (pairs) => {
    const otherPairs = pairs.filter(([key]) => key !== `work-log:${month}`);
    await writePairs(otherPairs);
    if (otherPairs.length < pairs.length) {
      AsyncStorage.multiSet.mockImplementation(writePairs);
      await beforeWrite();
      await writePairs(pairs);
    }
  });
}

/** Fails the next write of `month`. As on iOS, the other keys of that multiSet are still written. */
export function failNextWrite(month) {
  interceptNextWrite(month, () => Promise.reject(new Error('Failed to write value')));
}

/** Blocks the next write of `month`, and returns the function that resumes it. */
export function blockNextWrite(month) {
  let resumeWrite;
  const resumed = new Promise((resolve) => (resumeWrite = resolve));
  interceptNextWrite(month, () => resumed);
  return resumeWrite;
}
