import { addTag, collectTags, suggestTags } from './tags';

describe('collectTags', () => {
  it('merges letter cases and lists the most used tag first', () => {
    const records = [{ tags: ['home', 'Trip'] }, { tags: ['trip', 'car'] }];

    expect(collectTags(records)).toEqual(['Trip', 'car', 'home']);
  });
});

describe('addTag', () => {
  it('strips the leading hash and surplus spaces', () => {
    expect(addTag([], ' #new   york ')).toEqual(['new york']);
  });

  it.each(['TRIP', '#', '  '])('adds nothing for %j', (text) => {
    expect(addTag(['trip'], text)).toEqual(['trip']);
  });

  it('uses the spelling of a known tag', () => {
    expect(addTag([], 'lisbon', ['Lisbon'])).toEqual(['Lisbon']);
  });
});

describe('suggestTags', () => {
  it('returns the unselected tags that contain the query', () => {
    expect(suggestTags(['Trip', 'strip', 'home', 'tribe'], ['STRIP'], '#tri')).toEqual([
      'Trip',
      'tribe',
    ]);
  });
});
