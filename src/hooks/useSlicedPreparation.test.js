import { renderHook } from '@testing-library/react-native';
import { useSlicedPreparation } from './useSlicedPreparation';

const RECORDS = ['a', 'b', 'c'];

function renderPreparation(isEnabled) {
  const preparedRecords = [];
  function prepareRecord(record) {
    preparedRecords.push(record);
    jest.setSystemTime(Date.now() + 5);
  }
  const { unmount } = renderHook(() => useSlicedPreparation(RECORDS, prepareRecord, isEnabled));
  return { preparedRecords, unmount };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('prepares every record once', () => {
  const { preparedRecords } = renderPreparation(true);

  jest.runAllTimers();

  expect(preparedRecords).toEqual(RECORDS);
});

it('yields when a slice has used its time, and stops on unmount', () => {
  const { preparedRecords, unmount } = renderPreparation(true);

  jest.runOnlyPendingTimers();
  unmount();
  jest.runAllTimers();

  expect(preparedRecords).toEqual(['a', 'b']);
});

it('prepares nothing while disabled', () => {
  const { preparedRecords } = renderPreparation(false);

  jest.runAllTimers();

  expect(preparedRecords).toEqual([]);
});
