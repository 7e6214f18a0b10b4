import * as fc from 'fast-check';

import { outputStems } from './stored-uri';

test('keeps accents and emoji, and adds -small', () => {
  expect(outputStems(['Cafe\u0301 🎉.HEIC', 'holiday.2024.mov', 'no extension'])).toEqual([
    'Café 🎉-small',
    'holiday.2024-small',
    'no extension-small',
  ]);
});

test('equal names stay distinct, also where the file system ignores case', () => {
  expect(outputStems(['a.jpg', 'A.png', 'a.jpg'])).toEqual(['a-small', 'A-small-2', 'a-small-3']);
});

test('a name never becomes a path or a hidden file', () => {
  expect(outputStems(['../../x.jpg', '.jpg', '<b>a</b>.png'])).toEqual([
    '_.._x-small',
    'file-small',
    '_b_a__b_-small',
  ]);
});

test('any name gives a stem that every file system takes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      const [stem] = outputStems([name]);
      expect(stem).not.toMatch(/^\.|[/\\:\0]/);
      expect(Buffer.byteLength(stem)).toBeLessThan(240);
    }),
    { seed: 1 },
  );
});
