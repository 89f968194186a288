import { expect, test } from 'vitest';
import { Firm, useServer } from '#testing';

const server = useServer();

function send(firm, step, content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'vendors.csv');
  return firm.clerk.try('POST', `/vendors/${step}`, form);
}

const LIST = [
  ['Supplier name', 'E-mail', 'Currency', 'City', 'Country', 'Payment terms', 'IBAN'],
  ['Café Müller', 'AP@mueller.example', 'eur', 'Köln', 'Germany', '2/10 net 30', 'DE89370400440532013000'],
  ['Alder Timber', '', '', '', 'usa', 'Net 45', ''],
];
const saved = (separator) => LIST.map((cells) => cells.join(separator)).join('\r\n');

test.each([
  ['commas', saved(',')],
  ['semicolons in a Windows encoding, under a title', Buffer.from(`Vendors\r\n\r\n${saved(';')}\r\n;;;\r\n`, 'latin1')],
  ['tabs in UTF-16', Buffer.from(`\uFEFF${saved('\t')}`, 'utf16le')],
])('a list saved with %s is imported once, without its bank details', async (_how, content) => {
  const firm = await Firm.open(server.url);
  expect((await send(firm, 'preview', content)).body).toMatchObject({ imported: 2, unusedColumns: ['IBAN'] });
  expect((await firm.clerk.get('/vendors')).items).toEqual([]);

  await send(firm, 'import', content);
  expect((await send(firm, 'import', content)).body).toMatchObject({ imported: 0, skipped: 2, leftOut: [] });
  expect((await firm.clerk.get('/vendors')).items).toMatchObject([
    { name: 'Alder Timber', currency: 'USD', country: 'US', terms: { netDays: 45 } },
    {
      name: 'Café Müller',
      email: 'ap@mueller.example',
      currency: 'EUR',
      town: 'Köln',
      country: 'DE',
      terms: { netDays: 30, discountPercent: 2, discountDays: 10 },
      accountNumber: null,
    },
  ]);
});

test('a row that cannot be taken as it stands is listed with its cause', async () => {
  const firm = await Firm.open(server.url);
  await firm.vendor({ name: 'Alder Timber Ltd' });
  const { body } = await send(
    firm,
    'import',
    'Name,Terms\nALDER TIMBER,30\nBirch,EOM\n,30\nCedar, Inc,30\nElm,0\n---,\nTotal,90',
  );
  expect(body.imported).toBe(1);
  expect(body.leftOut).toEqual([
    { row: 2, text: expect.stringContaining('Looks like Alder Timber Ltd') },
    { row: 3, text: expect.stringContaining('“EOM”: Write terms as') },
    { row: 4, text: expect.stringContaining('no name') },
    { row: 5, text: expect.stringContaining('more cells') },
    { row: 7, text: expect.stringContaining('not a name') },
    { row: 8, text: expect.stringContaining('a total') },
  ]);
});

test('a file with no headings, too many rows or no text is refused with the cause', async () => {
  const firm = await Firm.open(server.url);
  const message = async (content) => (await send(firm, 'import', content)).body.message;
  expect(await message('Alder,30\nBirch,45')).toContain('row of headings');
  expect(await message(`Name\n${'Alder\n'.repeat(5001)}`)).toContain('over 5,000');
  expect(await message(Buffer.from('PK\x03\x04\x14\0\x06\0\x08\0\0\0!\0'))).toContain('not a text file');
});

test('a likely twin is found by name or email, and a vendor is not its own twin', async () => {
  const firm = await Firm.open(server.url);
  const alder = await firm.vendor({ name: 'Alder Timber Ltd', email: 'ap@alder.example' });
  const twins = async (query) => (await firm.clerk.get(`/vendors/twins?${new URLSearchParams(query)}`)).items;
  expect(await twins({ name: 'alder timbers' })).toMatchObject([{ id: alder.id }]);
  expect(await twins({ name: 'Other', email: 'AP@alder.example' })).toHaveLength(1);
  expect(await twins({ name: 'Birch Timber Ltd' })).toEqual([]);
  expect(await twins({ name: alder.name, except: alder.id })).toEqual([]);
});
