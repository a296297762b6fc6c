import { expect, test } from 'vitest';
import { residentInput } from './moveIn';

const FORM = {
  firstName: 'Noor',
  lastName: 'Haddad',
  email: '',
  phone: '2065550142',
  moveInDate: '2027-03-14',
};
const parse = (change) => residentInput.safeParse({ ...FORM, ...change });
const errorsOf = (change) =>
  Object.fromEntries(parse(change).error.issues.map(({ path, message }) => [path[0], message]));

test.each(['李', 'نور', 'Nguyễn Thị', 'O’Brien-Ó Sé', 'می\u200cنا', 'ज्ञानेश'])(
  'the name %s is kept',
  (name) => {
    expect(parse({ lastName: ` ${name}\n` }).data.lastName).toBe(name);
  },
);

test('contact details are taken as they are pasted, and a blank one is left out', () => {
  expect(parse({ email: ' mailto:Noor@Example.com ', phone: ' ' }).data).toMatchObject({
    email: 'noor@example.com',
    phone: null,
  });
  expect(parse({ email: undefined, phone: '\u202a+1 (206) 555‑0142\u202c' }).data).toMatchObject({
    email: null,
    phone: '+1 (206) 555‑0142',
  });
});

test('an empty form names everything that is missing at once', () => {
  expect(errorsOf({ firstName: '', lastName: ' ', phone: '' })).toEqual({
    firstName: 'Enter the first name',
    lastName: 'Enter the last name',
    email: 'Enter an email address or a phone number',
  });
});

test.each([
  [{ phone: '555-01' }, /whole number/],
  [{ phone: '206 555 0142 x12' }, /extension/],
  [{ email: 'noor@example' }, /name@example.com/],
  [{ firstName: '---' }, /letter/],
  [{ moveInDate: '2027-02-30' }, /date/],
])('%o is refused under its own field', (change, cause) => {
  expect(errorsOf(change)).toEqual({ [Object.keys(change)[0]]: expect.stringMatching(cause) });
});
