import { AppError } from '../domain/errors';
import { getErrorText } from './getErrorText';

it('names the limit that was exceeded', () => {
  const error = new AppError('limit-exceeded', 'Too many comments', {
    details: { limit: 'documentCommentCount' },
  });

  expect(getErrorText(error)).toBe('A document can have up to 1,000 comments.');
});

it('uses the validation message of invalid input', () => {
  expect(
    getErrorText({ code: 'invalid-input', details: { messageKey: 'validation.titleRequired' } }),
  ).toBe('Enter a title');
});

it('falls back to the text of the code for an untranslated validation message', () => {
  expect(
    getErrorText({
      code: 'invalid-input',
      details: { messageKey: 'Invalid input: expected string' },
    }),
  ).toMatch(/isn’t valid/);
});

it('hides the message of an unexpected error', () => {
  expect(getErrorText(new TypeError('value is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
