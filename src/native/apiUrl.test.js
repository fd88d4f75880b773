import { resolveApiUrl } from './apiUrl';

test.each([
  ['https://api.example.com', false],
  ['http://192.0.2.10:8000', true],
])('%s is accepted when isDevelopment is %s', (url, isDevelopment) => {
  expect(resolveApiUrl(url, { isDevelopment })).toBe(url);
});

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'a release build resolves %p to null',
  (url) => {
    expect(resolveApiUrl(url, { isDevelopment: false })).toBeNull();
  },
);
