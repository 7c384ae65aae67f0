import { ImageManipulator } from 'expo-image-manipulator';

import { encodePhoto } from './encodePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///photo.jpg' }),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

test.each([
  [3000, 2000, { originX: 500, originY: 0, width: 2000, height: 2000 }],
  [1170, 1173, { originX: 0, originY: 1, width: 1170, height: 1170 }],
])('crops the center square of %i x %i', async (width, height, expected) => {
  const { context } = mockImage(width, height);

  await encodePhoto('file:///crop.png');

  expect(context.crop).toHaveBeenCalledWith(expected);
});

test.each([
  [3000, 512],
  [300, 300],
])('resizes %i px to %i px', async (size, expected) => {
  const { context } = mockImage(size, size);

  await encodePhoto('file:///crop.png');

  expect(context.resize).toHaveBeenCalledWith({ width: expected, height: expected });
});

test('saves a PNG as JPEG', async () => {
  const { image } = mockImage(600, 600);

  await encodePhoto('file:///crop.png');

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('releases the context and both bitmaps when saving fails', async () => {
  const { context, image } = mockImage(600, 600);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(encodePhoto('file:///crop.png')).rejects.toThrow('ENOSPC');

  expect([context.release.mock.calls.length, image.release.mock.calls.length]).toEqual([1, 2]);
});
