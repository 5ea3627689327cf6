import { getExpiryStatus } from './expiry';
import { getLocalDate } from './time';

describe('getExpiryStatus', () => {
  const currentDate = getLocalDate(Date.parse('2027-06-15T22:30:00-07:00'), 'America/Los_Angeles');

  test.each([
    ['2027-06-14', 'expired'],
    ['2027-06-15', 'expiring'],
    ['2027-07-15', 'expiring'],
    ['2027-07-16', 'valid'],
  ])('late on 15 June in Los Angeles, %s is %s (D2)', (expiryDate, expectedStatus) => {
    expect(getExpiryStatus(expiryDate, currentDate)).toBe(expectedStatus);
  });

  test.each([null, undefined])('an expiry date of %s has the status none', (expiryDate) => {
    expect(getExpiryStatus(expiryDate, currentDate)).toBe('none');
  });

  test('the 30-day window counts a leap day', () => {
    expect(getExpiryStatus('2028-03-01', '2028-01-31')).toBe('expiring');
    expect(getExpiryStatus('2028-03-02', '2028-01-31')).toBe('valid');
  });
});
