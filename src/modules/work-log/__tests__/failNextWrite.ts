import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Fails the next write of `month`, and no other key. Like multiSet on iOS, the call still writes its
 * other keys before it rejects.
 */
export function failNextWrite(month) {
  const writePairs = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementation(async (pairs) => {
    const otherPairs = pairs.filter(([key]) => key !== `work-log:${month}`);
    await writePairs(otherPairs);
    if (otherPairs.length < pairs.length) {
      AsyncStorage.multiSet.mockImplementation(writePairs);
      throw new Error('Failed to write value');
    }
  });
}
