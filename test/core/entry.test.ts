import { flipZoneText } from '@/core/entry/clockDraft';
import { BLANK_MOMENT, draftOfMoment } from '@/core/entry/momentDraft';
import {
  withAnswer,
  withCoordinates,
  withDst,
  withPlace,
  withProposal,
  withWhen,
  withZoneText,
} from '@/core/entry/momentEdits';
import { chosenFromPersonal } from '@/core/entry/placeDraft';
import { readMoment } from '@/core/entry/readMoment';
import { zones } from '@/dev/node/bundledData';
import { describeClock } from '@/i18n/format';

import { anyChart, fc } from '../support/arbitraries';
import { LONDON, TEST_CHART, TEST_PLACE, utOfRecord } from '../support/charts';
import { fixedZones } from '../support/fixedZones';

const place = (timezoneId, countryCode, latitude, longitude) => ({
  name: 'Here',
  source: 'atlas',
  latitude,
  longitude,
  zone: { timezoneId, countryCode },
});
const london = place('Europe/London', 'GB', LONDON.latitude, LONDON.longitude);
const ulm = place('Europe/Berlin', 'DE', 48.39841, 9.99155);
const houston = place('America/Chicago', 'US', 29.76328, -95.36327);

const born = (where, dateText) => withPlace({ ...BLANK_MOMENT, dateText, timeText: '12:00' }, where);
const read = (draft) => readMoment(draft, zones);
const edited = (draft, edit, value) => edit(draft, read(draft).shownClock, value);
const utTime = (draft) => utOfRecord(read(draft).moment).slice(11, 19);

test('the proposal follows the date and the place', () => {
  const summer = born(london, '1990-06-15');
  expect([summer, withWhen(summer, { dateText: '1990-01-15' }), withPlace(summer, ulm)].map(utTime)).toEqual([
    '11:00:00',
    '12:00:00',
    '10:00:00',
  ]);
});

test('once the user has set the flag nothing is overwritten, and a difference is offered', () => {
  const own = withPlace(edited(born(london, '1990-06-15'), withDst, false), ulm);
  expect([utTime(own), read(own).disagreement]).toEqual(['12:00:00', 'offset']);
  expect(utTime(withProposal(own, read(own).proposal))).toBe('10:00:00');
});

test('a saved chart reads back exactly, whatever the table says', () => {
  fc.assert(
    fc.property(anyChart, (chart) => void expect(chart).toMatchObject(read(draftOfMoment(chart)).moment)),
  );
  expect(utTime(withWhen(draftOfMoment(TEST_CHART), { dateText: '1990-01-15' }))).toBe('11:00:00');
});

test('local mean time is named, and editing or flipping the zone clears it', () => {
  const draft = born(ulm, '1879-03-14');
  expect(describeClock(read(draft).clock.value, ulm.longitude)).toBe('Local mean time, 0h39m58s east');
  const flipped = edited(draft, withZoneText, flipZoneText(read(draft).shownClock.zoneText));
  expect(read(flipped).moment).toMatchObject({ tzOffsetAstro: 0.75, tzCorrectionSeconds: 0 });
});

test('unticking DST drops its share of the correction, and keeps the rest', () => {
  const double = born(london, '1947-06-01');
  const dublin = born(place('Europe/Dublin', 'IE', 53.33306, -6.24889), '1916-07-01');
  expect([double, dublin].map(utTime)).toEqual(['10:00:00', '11:25:21']);
  expect(
    [double, dublin].map((draft) => utTime(edited(draftOfMoment(read(draft).moment), withDst, false))),
  ).toEqual(['12:00:00', '12:25:21']);
});

test('typed coordinates need the zone entered or accepted', () => {
  const moved = withCoordinates(born(london, '1990-06-15'), { latitudeText: '48N51', longitudeText: '2E21' });
  expect(read(moved)).toMatchObject({ moment: null, clock: { problem: { code: 'zoneEmpty' } } });
  expect(read(withProposal(moved, read(moved).guess.proposals[0])).moment).toMatchObject({
    timezoneId: 'Europe/Paris',
    tzOffsetAstro: -1,
    dst: true,
  });
});

test('where DST was a local choice the flag is not preset, and an answer holds for its own date only', () => {
  const draft = born(houston, '1955-07-01');
  expect(read(draft)).toMatchObject({ moment: null, shownClock: { zoneText: '+6', dst: null } });
  expect(read(edited(draft, withZoneText, '6')).moment).toBeNull();
  const answered = withAnswer(draft, read(draft).proposal, 1);
  expect(utTime(answered)).toBe('18:00:00');
  expect(utTime(withWhen(answered, { timeText: '12:05' }))).toBe('18:05:00');
  expect(read(withWhen(answered, { dateText: '1956-07-01' })).moment).toBeNull();
});

test('a personal place with a zone never leaks its summer flag, and one without gives what it stores', () => {
  const stored = { ...TEST_PLACE, dst: true };
  expect(utTime(born(chosenFromPersonal({ ...stored, timezoneId: 'Europe/London' }), '1990-01-15'))).toBe(
    '12:00:00',
  );
  const fixed = born(chosenFromPersonal(stored), '1990-01-15');
  expect([utTime(fixed), read(fixed).disagreement]).toEqual(['11:00:00', 'offset']);
  expect(utTime(withPlace(fixed, houston))).toBe('18:00:00');
});

test('the form takes any ZoneLookup, and asks for the offset when that has none', () => {
  const draft = born(london, '1990-06-15');
  expect(readMoment(draft, fixedZones(3)).moment.tzOffsetAstro).toBe(3);
  expect(readMoment(draft, fixedZones(null)).clock.problem.code).toBe('zoneEmpty');
});

test('a new name for old coordinates has to be confirmed, unless it still names the town', () => {
  const saved = draftOfMoment({ ...TEST_CHART, placeName: 'London, England, GB' });
  const isSavable = (placeName) => read({ ...saved, placeName }).moment !== null;
  expect(['Tokyo', 'St Mary’s, london', ''].map(isSavable)).toEqual([false, true, true]);
  expect(read(withCoordinates({ ...saved, placeName: 'Tokyo' }, { latitudeText: '35N41' })).isRenamed).toBe(
    false,
  );
});

test('a point from the map keeps a name of the user’s own, unless it lies far from that place', () => {
  const nameAfter = (placeName, latitude) =>
    withPlace(draftOfMoment({ ...TEST_CHART, placeName }), {
      name: 'Near',
      source: 'map',
      latitude,
      longitude: -0.17,
    }).placeName;
  expect([
    nameAfter('St Mary’s', 51.52),
    nameAfter('St Mary’s', 55),
    nameAfter('London, England, GB', 51.52),
  ]).toEqual(['St Mary’s', 'Near', 'Near']);
});

test('an offset that already holds DST never counts it twice in silence', () => {
  const draft = born(houston, '1990-06-15');
  const { shownClock, proposal } = read(draft);
  const typed = (text) => withZoneText(draft, shownClock, text, proposal.clocks[0]);
  expect(['UTC-5', 'UTC-6', '6'].map(typed).map(utTime)).toEqual(['17:00:00', '17:00:00', '17:00:00']);
  expect(read(typed('5')).disagreement).toBe('dstTwice');
});

test('a flag that is set before any zone is kept, and the zone is still proposed', () => {
  const flagged = edited({ ...BLANK_MOMENT, dateText: '1990-01-15', timeText: '12:00' }, withDst, true);
  const placed = withPlace(flagged, houston);
  expect([utTime(placed), read(placed).disagreement]).toEqual(['17:00:00', 'offset']);
});
