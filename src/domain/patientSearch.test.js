import { buildEpisode } from '../../testing/recordBuilders';
import { searchPatients, searchSimilarNames } from './patientSearch';

const entries = [
  ['Fitri Handayani', '3201014107950002'],
  ['Siti Rahmawati', '3201015005990001'],
  ["Nur'aini", '3201016212010003'],
  ['Ani Nur Hayati', '5371044303920004'],
  ['Dian Irma', '5371045508970005'],
  ['Désiré Wenda', '9171016009980006'],
].map(([name, nik]) => ({ episode: buildEpisode({ patient: { name, nik } }) }));

const listNames = (matches) => matches.map(({ episode }) => episode.patient.name);

test.each([
  ['RAHMA', 'Siti Rahmawati'],
  ['  rahmawati   siti ', 'Siti Rahmawati'],
  ['nur’aini', "Nur'aini"],
  ['nurhayati', 'Ani Nur Hayati'],
  ['desire', 'Désiré Wenda'],
  ['3201 0150.0599', 'Siti Rahmawati'],
  ['0005', 'Dian Irma'],
])('"%s" finds only %s', (query, expectedName) => {
  expect(listNames(searchPatients(entries, query))).toEqual([expectedName]);
});

test('a match at the start of a word precedes one inside a word', () => {
  expect(listNames(searchPatients(entries, 'ani'))).toEqual(['Ani Nur Hayati', 'Fitri Handayani']);
});

test.each([
  ['rachmawati', 'Siti Rahmawati'],
  ['sitti rahmawaty', 'Siti Rahmawati'],
  ['pitri', 'Fitri Handayani'],
])('the misspelt "%s" finds only %s as a similar name', (query, expectedName) => {
  expect(listNames(searchSimilarNames(entries, query))).toEqual([expectedName]);
});

test('an exact match is not repeated as a similar name', () => {
  expect(searchSimilarNames(entries, 'rahmawati')).toEqual([]);
});

test('a NIK with one wrong digit finds nobody', () => {
  expect(searchPatients(entries, '3201015005990009')).toEqual([]);
  expect(searchSimilarNames(entries, '3201015005990009')).toEqual([]);
});
