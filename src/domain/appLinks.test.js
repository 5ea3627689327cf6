import { getResumablePath, isOAuthRedirect } from './appLinks';

describe('getResumablePath', () => {
  it.each([
    ['valise://document/viewer?id=a', '/document/viewer?id=a'],
    ['valise:///item/a', '/item/a'],
    ['/settings', '/settings'],
    ['valise://', null],
    ['/sign-in', null],
    ['com.example.valise:/oauthredirect?code=a', null],
  ])('maps %s to %s', (url, expected) => {
    expect(getResumablePath(url)).toBe(expected);
  });
});

describe('isOAuthRedirect', () => {
  it('does not match a route that only mentions the redirect', () => {
    expect(isOAuthRedirect('valise://note/oauthredirect')).toBe(false);
  });
});
