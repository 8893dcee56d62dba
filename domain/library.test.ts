import { selectViewer } from './library';

test.each([
  ['infographic', '/files/poster.pdf', 'document'],
  ['testimonial', 'https://example.com/Grower.JPG?width=900#top', 'image'],
  ['trial', '/files/harvest.mp4', 'video'],
  ['testimonial', 'https://example.com/watch?file=a.pdf', 'video'],
  ['technical', 'https://example.com/download/12', 'document'],
] as const)('a %s at %s opens in the %s viewer', (type, url, expected) => {
  expect(selectViewer({ type, url })).toBe(expected);
});
