/** Sample charts that show the app's hard cases. None is of a real person. */
import type { Chart } from '@/core/records/chart';
import { clockFromOffsets } from '@/core/time/clock';
import type { Services } from '@/services/services';

const BASE: Chart = {
  id: 'london',
  name: 'London noon',
  localDate: '1990-06-15',
  localTime: '12:00:00',
  timeKnown: true,
  oldStyle: false,
  ...clockFromOffsets(0, 3600),
  timezoneId: 'Europe/London',
  placeName: 'London, England, GB',
  latitude: 51.50853,
  longitude: -0.12574,
  houseSystem: 'placidus',
  zodiacMode: 'tropical-geocentric',
  notes: '',
  tags: [],
  createdAt: 0,
  updatedAt: 0,
};

function at(placeName: string, latitude: number, longitude: number, timezoneId: string): Partial<Chart> {
  return { placeName, latitude, longitude, timezoneId };
}

function sample(id: string, name: string, local: string, ...rest: Partial<Chart>[]): Chart {
  const [localDate, localTime] = local.split(' ');
  return Object.assign({ ...BASE, id, name, localDate, localTime }, ...rest) as Chart;
}

const SAMPLE_CHARTS = [
  { ...BASE, tags: ['Study'] },
  sample('eclipse', 'Aquarius eclipse', '1962-02-05 00:10:00', clockFromOffsets(0), {
    tags: ['Mundane', 'Study'],
    notes: 'Seven planets in one sign.',
  }),
  sample(
    'polar',
    'Polar night',
    '2000-01-01 11:00:00',
    clockFromOffsets(3600),
    at('Tromsø, Troms, NO', 69.6489, 18.95508, 'Europe/Oslo'),
    {
      houseSystem: 'regiomontanus',
    },
  ),
  sample(
    'sydney',
    'Southern midnight',
    '2000-01-01 00:00:00',
    clockFromOffsets(36_000, 3600),
    at('Sydney, New South Wales, AU', -33.86785, 151.20732, 'Australia/Sydney'),
  ),
  sample(
    'ulm',
    'Local mean time',
    '1879-03-20 11:30:00',
    clockFromOffsets(2398),
    at('Ulm, Baden-Wurttemberg, DE', 48.39841, 9.99155, 'Europe/Berlin'),
  ),
  sample(
    'untimed',
    'No birth time',
    '1985-07-05 12:00:00',
    clockFromOffsets(-18_000, 3600),
    at('New York City, New York, US', 40.71427, -74.00597, 'America/New_York'),
    {
      timeKnown: false,
      rating: 'X',
    },
  ),
  sample(
    'long',
    'Fundación de la Sociedad Astronómica & “Observatorio” <Sur>',
    '1980-01-01 06:45:30',
    clockFromOffsets(19_800),
    at('Thiruvananthapuram Observatory Hill, Kerala, IN', 8.4855, 76.94924, 'Asia/Kolkata'),
    { zodiacMode: 'sidereal', houseSystem: 'whole-sign', tags: ['Mundane'] },
  ),
];

export function withSamples(services: Services): Services {
  return {
    ...services,
    async openLibrary() {
      const library = await services.openLibrary();
      await library.merge({ charts: SAMPLE_CHARTS, places: [] });
      return library;
    },
  };
}
