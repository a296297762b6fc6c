import { expect, test } from 'vitest';
import { matchesSearch, readSearch } from './search';

// A Sunday.
const TODAY = '2027-03-14';
const JOBS = [
  ['2-314', 'Ian Installer', '2027-03-14'],
  ['114', 'Brian Mayer', '2027-03-01'],
  ['Bldg A, Apt 1', 'José Ruiz-Lee', '2027-03-15'],
  ['Bldg B, Apt 1', 'May Chen', '2026-12-04'],
  ['3/14', null, null],
].map(([unitLabel, assigneeName, scheduledDate]) => ({ unitLabel, assigneeName, scheduledDate }));

test.each([
  [' Unit 2-314 ', ['2-314']],
  ['14', ['2-314', '114', '3/14']],
  ['bldg a', ['Bldg A, Apt 1']],
  ['ian', ['2-314']],
  ['jose', ['Bldg A, Apt 1']],
  ['lee', ['Bldg A, Apt 1']],
  ['may', ['114', 'Bldg B, Apt 1']],
  ['today', ['2-314']],
  ['Mar 1', ['114']],
  ['Sun, Mar 14, 2027', ['2-314']],
  ['15th march', ['Bldg A, Apt 1']],
  ['2026-12-04', ['Bldg B, Apt 1']],
  ['12/4/26', ['Bldg B, Apt 1']],
  ['3/14', ['2-314', '3/14']],
  ['monday', ['114', 'Bldg A, Apt 1']],
  ['March', ['2-314', '114', 'Bldg A, Apt 1']],
  ['josé tomorrow', ['Bldg A, Apt 1']],
  ['ian tomorrow', []],
  ['(.*', []],
])('%j finds %j', (typed, units) => {
  const found = JOBS.filter((job) => matchesSearch(job, readSearch(typed, TODAY)));
  expect(found.map(({ unitLabel }) => unitLabel)).toEqual(units);
});
