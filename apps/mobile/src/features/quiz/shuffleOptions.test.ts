import { shuffleOptions } from './shuffleOptions';

afterEach(() => jest.restoreAllMocks());

it('reorders the options and keeps their original indexes', () => {
  const randomValues = [0.9, 0.1, 0.5];
  jest.spyOn(Math, 'random').mockImplementation(() => randomValues.shift());

  const { options } = shuffleOptions({ prompt: 'Which?', options: ['A', 'B', 'C'] });

  expect(options.map(({ text, index }) => `${text}${index}`)).toEqual(['B1', 'C2', 'A0']);
});
