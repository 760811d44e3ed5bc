import { dateOrderOf, readChartBytes, readChartFile } from '@/core/exchange/chartFile';
import { isDoubt } from '@/core/exchange/resolve';

import { linesAndCauses, namesAndUts, previewOf } from '../support/imports';

const PLAIN = `name,date,time,utc offset,place,latitude,longitude,notes
Zoë O’Neil,1985-07-04,09:15,-4,New York,40.7,-74.0,
Asha Example,1980-01-21,06:45,5.5,Delhi,28.6,77.2,none
Clara Müster,1879-03-14,11:30,,Ulm,,,
`;
const EXPECTED = [
  'Zoë O’Neil 1985-07-04T13:15:00Z',
  'Asha Example 1980-01-21T01:15:00Z',
  'Clara Müster 1879-03-14T10:50:02Z',
];
const withDates = (spelling) => PLAIN.replace(/(\d{4})-(\d\d)-(\d\d)/g, spelling);

test.each(
  Object.entries({
    'as it is': PLAIN,
    'semicolons and decimal commas': PLAIN.replaceAll(',', ';').replaceAll('.', ','),
    tabs: PLAIN.replaceAll(',', '\t'),
    'a byte order mark and CRLF': Buffer.from(`\ufeff${PLAIN.replaceAll('\n', '\r\n')}`),
    'UTF-16': Buffer.from(`\ufeff${PLAIN}`, 'utf16le'),
    'Windows-1252': Buffer.from(PLAIN.replace('’', '\x92'), 'latin1'),
    'a title above the header': `My clients; all of them, by date\n\n${PLAIN}`,
    'empty rows': PLAIN.replaceAll('\n', '\n,,,,,,,\n\n'),
    'other header case': PLAIN.replace(/.*/, ' NAME ,Date,Time,UTC_Offset,Place,Lat,Long,Notes'),
    'reversed columns': PLAIN.replace(/.+/g, (line) => line.split(',').reverse().join()),
    'every cell quoted': PLAIN.replace(/[^,\n]+/g, '"$&"'),
    'day-first dates': withDates('$3.$2.$1'),
    'month-first dates': withDates('$2/$3/$1'),
    'dates with a spreadsheet’s midnight': withDates('$& 00:00:00'),
    'N/A for empty cells': PLAIN.replace(',,Ulm,,,', ',N/A,Ulm,-,-,'),
  }),
)('the same CSV with %s', async (_name, input) => {
  const plan = await previewOf(input);
  expect([namesAndUts(plan), plan.problems]).toEqual([EXPECTED, []]);
  expect(plan.additions.map(({ content }) => content.latitude)).toEqual([40.7, 28.6, 48.39841]);
});

test.each([
  [['04/07/1985', '1990-12-31'], { openDate: '04/07/1985' }],
  [['04/07/1985', '13/01/1990', '01/13/1990'], { openDate: '04/07/1985' }],
  [['04/07/1985', '31/02/1990'], { openDate: '04/07/1985' }],
  [['04/07/1985', '13/01/1990'], { order: 'dayFirst' }],
  [['04/04/1985'], {}],
])('the dates %j settle %j', (dates, expected) => {
  expect(
    dateOrderOf(
      readChartFile(['name,date,place', ...dates.map((date) => `A,${date},Rome`)].join('\n')).value,
    ),
  ).toEqual(expected);
});

test('each bad row has its own line and cause, and hides no other', async () => {
  const plan = await previewOf(`name,date,time,place,notes
Ann,1990-01-15,12:00,Rome,"two
lines"
,1990-01-15,12:00,Rome
Bob,1990-02-30,12:00,Rome
Cy,1990-01-15,25:00,Rome
"Di,1990-01-15,12:00,Rome
Ed,1990-01-15,12:00,Nowhereville
Flo,1990-01-15,12:00,Paris, Texas,note
JosÃ©,1990-01-15,12:00,Rome
Gus,1990-01-15,,Rome`);
  expect(linesAndCauses(plan)).toEqual([
    '4 nameEmpty',
    '5 dateNoSuchDay',
    '6 timeHourTooLarge',
    '7 csvQuotes',
    '8 placeNotFound',
    '9 csvExtraCells',
    '10 textGarbled',
  ]);
  expect(namesAndUts(plan)).toEqual(['Ann 1990-01-15T11:00:00Z', 'Gus 1990-01-15T11:00:00Z']);
});

test.each([
  [
    'first name,last name,date,time,AM/PM,place\nAnn,Lee,1990-01-15,9:15,PM,"London, UK"',
    ['Ann Lee 1990-01-15T21:15:00Z'],
    [],
  ],
  ['name,date,place\nAnn,1985-07-04T00:00:00+09:00,"Tokyo, JP"', ['Ann 1985-07-03T15:00:00Z'], []],
  [
    'name,date,place\nAnn,1985-07-04 00:00,"Tokyo, JP"\nBo,1985-07-04 10:00,"Tokyo, JP"',
    ['Ann 1985-07-03T15:00:00Z', 'Bo 1985-07-04T01:00:00Z'],
    ['midnight'],
  ],
  ['name,date,time,place\nAnn,1985-07-04,0.25,"Tokyo, JP"', ['Ann 1985-07-03T15:25:00Z'], ['dayFraction']],
  [
    'name,date,time,time zone,place\nAnn,1985-07-04,12:00,UTC+8,"Tokyo, JP"',
    ['Ann 1985-07-04T04:00:00Z'],
    ['offsetDiffers'],
  ],
  [
    'name,date,time,time zone,place\nAnn,1985-07-04,12:00,-9,"Tokyo, JP"',
    ['Ann 1985-07-04T03:00:00Z'],
    ['zoneName'],
  ],
  [
    '#A93:*,Ann,*,4.7.1985,9:15,New York,US\n#B93:*,40n43,74w00,*,0',
    ['Ann 1985-07-04T14:15:00Z'],
    ['offsetDiffers'],
  ],
  ['#A93:*,Ann,*,4.7.1985,9:15,New York,US\n#B93:*,40n43,74w00,*,1', ['Ann 1985-07-04T13:15:00Z'], []],
])('%j gives its UT, and says where it could be read otherwise', async (text, charts, doubts) => {
  const plan = await previewOf(text);
  expect(namesAndUts(plan)).toEqual(charts);
  expect(plan.additions.flatMap(({ notes }) => notes.filter(isDoubt).map(({ kind }) => kind))).toEqual(
    doubts,
  );
});

test('a name in another encoding is never garbled in silence', async () => {
  const rows = (names) => names.map((name) => `${name},1990-01-15,Rome\n`).join('');
  const mixed = Buffer.concat([
    Buffer.from(`name,date,place\n${rows(['Émile', 'O’Brien', 'Łukasz', 'Иван', '山田太郎'])}`),
    Buffer.from(rows(['Müller']), 'latin1'),
  ]);
  const plan = await previewOf(mixed);
  expect([plan.problems.length, plan.additions.map(({ content }) => content.name)]).toEqual([5, ['Müller']]);
  const czech = Buffer.from(`name,date,place\n${rows(['Dvo\xf8\xe1k'])}`, 'latin1');
  expect(readChartBytes(new Uint8Array(czech)).value.legacyNames).toEqual(['Dvoøák']);
});
