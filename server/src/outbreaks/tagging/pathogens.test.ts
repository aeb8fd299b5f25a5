import { expect, test } from 'vitest';
import { findPathogens, mentionsBirdFlu } from './pathogens';

test.each([
  ['Seasonal influenza - Global situation', ['flu']],
  ['A(H5N1) - Cambodia', ['flu']],
  ['FLU AND COVID-19 SURVEILLANCE', ['flu', 'covid']],
  ['SARS‑CoV‑2 variant classification', ['covid']],
  ['Coronavirus cases rise', ['covid']],
  ['respiratory syncytial infection', ['rsv']],
  ['Middle East respiratory syndrome coronavirus', ['other']],
  ['MERS-CoV and COVID-19', ['covid', 'other']],
  ['Haemophilus influenzae type b', ['other']],
  ['Parainfluenza and stomach flu', ['other']],
  ['Dengue with flu-like symptoms', ['other']],
  ['Fluoride and its influence on farmers', []],
])('"%s" names %j', (text, expected) => {
  expect(findPathogens(text)).toEqual(expected);
});

test.each([
  ['Avian Influenza A(H9N2)', true],
  ['A(H5N1) - Cambodia', true],
  ['influenza A(H5)', true],
  ['Bird-flu case', true],
  ['Influenza A(H3N2)', false],
  ['swine influenza A(H1N2)', false],
])('bird flu in "%s" is %s', (text, expected) => {
  expect(mentionsBirdFlu(text)).toBe(expected);
});
