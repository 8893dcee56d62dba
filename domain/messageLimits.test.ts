import { findMediaViolation, findTextViolation, type MediaProperties } from './messageLimits';

const SEEDLING_EMOJI = '\u{1F331}';
const photo: MediaProperties = { type: 'photo' };
const video: MediaProperties = { type: 'video', durationSeconds: 20, sizeBytes: 8_000_000 };

test.each([
  ['2,000 emoji', SEEDLING_EMOJI.repeat(2000), 0, null],
  ['2,001 emoji', SEEDLING_EMOJI.repeat(2001), 0, 'message_too_long'],
  ['2,000 characters between spaces', ` ${'a'.repeat(2000)}\n`, 0, null],
  ['only white space', ' \n ', 0, 'message_empty'],
  ['only a photo', '', 1, null],
])('text limit: %s', (_name, text, mediaCount, expected) => {
  expect(findTextViolation(text, mediaCount)).toBe(expected);
});

test.each([
  ['a fifth photo', Array(4).fill(photo), photo, null],
  ['a sixth photo', Array(5).fill(photo), photo, 'too_many_photos'],
  ['a recording that stopped at the limit', [], { ...video, durationSeconds: 60.4 }, null],
  ['61 seconds', [], { ...video, durationSeconds: 61 }, 'video_too_long'],
  ['100 MB', [], { ...video, sizeBytes: 100_000_000 }, null],
  ['101 MB', [], { ...video, sizeBytes: 101_000_000 }, 'file_too_large'],
  ['a video after a photo', [photo], video, 'video_not_alone'],
  ['a photo after a video', [video], photo, 'video_not_alone'],
])('media limit: %s', (_name, attached, candidate, expected) => {
  expect(findMediaViolation(attached, candidate)).toBe(expected);
});
