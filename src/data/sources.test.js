import sourceList from './sources.json';

const { compiledDate, sources } = sourceList;

describe('sources.json', () => {
  it('states compiledDate as YYYY-MM-DD', () => {
    expect(compiledDate).toMatch(/^\d{4}-\d{2}-\d{2}$/);
  });

  it.each(['Helsedirektoratet', 'Helsenorge', 'FHI', 'Bufdir', 'CDC', 'WHO'])(
    'credits %s',
    (publisher) => {
      expect(sources.map(({ name }) => name.nb)).toContainEqual(expect.stringContaining(publisher));
    },
  );

  it('gives each address as a plain domain name', () => {
    expect(sources.filter(({ address }) => !/^[a-z]+\.[a-z]+$/.test(address))).toEqual([]);
  });
});
