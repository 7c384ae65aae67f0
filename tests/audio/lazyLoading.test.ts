const mockEvaluateMediabunny = jest.fn(() => ({}));
jest.mock('mediabunny', () => mockEvaluateMediabunny());

test.each(['computeEnvelope', 'extractAudio', 'readDuration', 'trimAudio'])(
  'importing %s does not evaluate mediabunny',
  (moduleName) => {
    jest.requireActual(`@/audio/${moduleName}`);

    expect(mockEvaluateMediabunny).not.toHaveBeenCalled();
  },
);
