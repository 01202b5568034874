import { splitMessageLinks } from './splitMessageLinks';

function getUrls(body) {
  return splitMessageLinks(body).flatMap(part => part.url ?? []);
}

it.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(www.example.com/pitch)', 'https://www.example.com/pitch'],
  ['HTTP://example.com', 'HTTP://example.com'],
])('finds the web link in %s', (body, expectedUrl) => {
  expect(getUrls(body)).toEqual([expectedUrl]);
});

it.each(['sam@example.com', 'file:///notes.txt', 'fiveside://invite/ABCD1234', 'Kick-off 19.30'])(
  'finds no web link in %s',
  body => {
    expect(getUrls(body)).toEqual([]);
  },
);

it('keeps every character of the body', () => {
  const body = '<b>Tom</b> 😀\n\nexample.com  end';
  expect(
    splitMessageLinks(body)
      .map(part => part.text)
      .join(''),
  ).toBe(body);
});
