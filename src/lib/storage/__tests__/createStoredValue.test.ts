import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createStoredValue, StorageReadError } from '..';

const storedCount = createStoredValue({ key: 'count', version: 1, schema: z.number() });

test('a missing key reads as null', async () => {
  expect(await storedCount.read()).toBeNull();
});

test('a read waits for the writes that were called before it', async () => {
  void storedCount.write(1);
  void storedCount.write(2);

  expect(await storedCount.read()).toBe(2);
});

test('a failed write does not block the next one', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await expect(storedCount.write(1)).rejects.toThrow('Disk full');
  await storedCount.write(2);

  expect(await storedCount.read()).toBe(2);
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a later version', '{"version":2,"data":1}'],
  ['data outside the schema', '{"version":1,"data":"1"}'],
])('reading %s rejects', async (_description, text) => {
  await AsyncStorage.setItem('count', text);

  await expect(storedCount.read()).rejects.toThrow(StorageReadError);
});
