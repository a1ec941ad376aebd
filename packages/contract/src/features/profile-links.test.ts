import { expect, test } from 'vitest';
import { normalizeProfileLink } from './profile-links.ts';

test.each([
  ['instagram', 'instagram.com/mika', 'https://instagram.com/mika'],
  ['instagram', ' HTTP://www.Instagram.com/mika ', 'https://www.instagram.com/mika'],
  ['instagram', '@mika.orrel', 'https://instagram.com/mika.orrel'],
  ['instagram', 'mika_orrel', 'https://instagram.com/mika_orrel'],
  ['tiktok', '@mika', 'https://tiktok.com/@mika'],
  ['youtube', 'youtube.com/@mika', 'https://youtube.com/@mika'],
  ['x', 'https://twitter.com/mika', 'https://twitter.com/mika'],
  ['spotify', 'open.spotify.com/artist/4Z8?si=1', 'https://open.spotify.com/artist/4Z8?si=1'],
  ['other', 'mika.example', 'https://mika.example/'],
])('normalizes the %s link "%s"', (kind, text, expectedUrl) => {
  expect(normalizeProfileLink(kind, text)).toBe(expectedUrl);
});

test.each([
  ['instagram', 'https://tiktok.com/@mika'],
  ['instagram', 'https://notinstagram.com/mika'],
  ['instagram', 'https://instagram.com.other.example/mika'],
  ['instagram', 'https://instagram.com@other.example'],
  ['spotify', '@mika'],
  ['other', 'javascript:alert(1)'],
  ['other', 'ftp://mika.example'],
  ['other', 'mika@example.com'],
  ['other', 'my site'],
])('rejects the %s link "%s"', (kind, text) => {
  expect(normalizeProfileLink(kind, text)).toBeNull();
});
