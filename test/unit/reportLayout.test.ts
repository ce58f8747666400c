import fc from 'fast-check';

import { sliceImage } from '../../src/domain/reports/imageSlices';
import { splitIntoParts } from '../../src/domain/reports/parts';

const FRAME = { width: 532, height: 636 };

test('sliceImage covers every row with overlapping slices that fit the frame', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9000 }), fc.integer({ min: 1, max: 60_000 }), (width, height) => {
      const { scale, slices } = sliceImage({ width, height }, FRAME);
      const ends = slices.map((slice) => slice.originY + slice.height);
      expect(width * scale).toBeLessThan(FRAME.width + 0.001);
      expect([slices[0].originY, ends.at(-1)]).toEqual([0, height]);
      expect(slices.filter((slice) => slice.height < 1 || slice.height * scale > FRAME.height + 0.001)).toEqual([]);
      expect(slices.slice(1).filter((slice, index) => slice.originY >= ends[index])).toEqual([]);
    }),
    { seed: 6, numRuns: 300 },
  );
});

test('sliceImage keeps one phone screen on one page', () => {
  expect(sliceImage({ width: 1170, height: 2532 }, FRAME).slices).toHaveLength(1);
});

test('splitIntoParts keeps the order and both limits, and never divides exhibits between text and exhibit parts', () => {
  const createSegments = (maxEntryCount) =>
    fc.array(
      fc.record({
        byteCount: fc.nat(20e6),
        pageCount: fc.integer({ min: 1, max: 200 }),
        entryCount: fc.nat(maxEntryCount),
      }),
      { minLength: 1 },
    );
  const sumField = (part, field) => part.reduce((total, segment) => total + segment[field], 0);
  fc.assert(
    fc.property(createSegments(500), createSegments(0), (textSegments, exhibitSegments) => {
      const parts = splitIntoParts(textSegments, exhibitSegments);
      expect(parts.flat()).toEqual([...textSegments, ...exhibitSegments]);
      expect(parts.filter((part) => sumField(part, 'byteCount') >= 25e6 || sumField(part, 'entryCount') > 500)).toEqual(
        [],
      );
      const lastTextPart = parts.find((part) => part.includes(textSegments.at(-1)));
      expect([0, exhibitSegments.length]).toContain(
        lastTextPart.filter((segment) => exhibitSegments.includes(segment)).length,
      );
    }),
    { seed: 6 },
  );
});
