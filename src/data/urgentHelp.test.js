import urgentHelp from './urgentHelp.json';

describe('urgentHelp.json', () => {
  it('lists each service with its phone number, starting with 113', () => {
    expect(urgentHelp.map(({ id, phoneNumber }) => [id, phoneNumber])).toEqual([
      ['emergency', '113'],
      ['outOfHours', '116 117'],
      ['poison', '22 59 13 00'],
      ['healthCentre', null],
      ['parentSupport', '116 123'],
    ]);
  });

  it.each(urgentHelp)('lists at least one situation for $id', ({ situations }) => {
    expect(situations.length).toBeGreaterThan(0);
  });

  it.each([
    ['en', /fever.*3 months or younger.*straight away/],
    ['nb', /3 måneder eller yngre.*feber.*med en gang/],
  ])('puts the infant fever rule first under 116 117 in %s', (language, expectedPattern) => {
    const { situations } = urgentHelp.find(({ id }) => id === 'outOfHours');

    expect(situations[0][language]).toMatch(expectedPattern);
  });
});
