import { createElement } from 'react';

/** Tests find it by the test id `date-time-picker` and fire `change` or `dismiss` on it. */
export function createFakeDateTimePicker({ platformName }) {
  function FakeDateTimePicker(props) {
    return createElement('DateTimePicker', { ...props, testID: 'date-time-picker' });
  }
  FakeDateTimePicker.isDialog = platformName === 'android';
  return FakeDateTimePicker;
}
