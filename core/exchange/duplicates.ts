import { type Coordinates, distanceKm } from '@/core/math/globe';
import { type ChartContent, unixSecondsOfMoment } from '@/core/records/chart';
import { foldWords } from '@/core/text/fold';

/** Atlases differ by a few kilometres on where a town is. */
const SAME_PLACE_KM = 10;

/** Charts seen so far. Two are the same if they have one name, one UT and one place. */
export class KnownCharts {
  private readonly places = new Map<string, Coordinates[]>();

  /** Adds the chart and says true, unless it is a duplicate. */
  add(chart: ChartContent): boolean {
    const key = `${foldWords(chart.name)} ${chart.timeKnown ? unixSecondsOfMoment(chart) : chart.localDate}`;
    const places = this.places.get(key) ?? [];
    if (places.some((place) => distanceKm(place, chart) < SAME_PLACE_KM)) return false;
    places.push(chart);
    this.places.set(key, places);
    return true;
  }
}
