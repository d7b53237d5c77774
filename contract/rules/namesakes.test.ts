import { expect, test } from 'vitest';
import { briefName, listedName, markNamesakes } from './namesakes';

const group = markNamesakes([
  { firstName: 'Aylin', lastName: 'Əliyeva', birthDate: '2021-06-15' },
  { firstName: 'Aylin', lastName: 'Eliyeva', birthDate: '2021-02-03' },
  { firstName: 'Aylin', lastName: 'Əhmədova', birthDate: '2021-04-01' },
  { firstName: 'Murad', lastName: 'Əliyev', birthDate: '2021-06-15' },
]);
const aylins = ['Aylin Əliyeva (15.06.2021)', 'Aylin Eliyeva (03.02.2021)', 'Aylin Əhmədova'];

test('only namesakes are listed with a date of birth, however the name is spelt', () => {
  expect(group.map(listedName)).toEqual([...aylins, 'Murad Əliyev']);
});

test('a brief name grows until it fits one child', () => {
  expect(group.map((child) => briefName(child, group))).toEqual([...aylins, 'Murad']);
});
