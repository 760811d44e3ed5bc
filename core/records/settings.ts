/** The user's settings. A value that cannot be read falls back to its default alone. */
import * as z from 'zod/mini';

import {
  ASPECT_FAMILIES,
  ASPECT_TYPES,
  type AspectRules,
  BROAD_ORBS,
  CLASSIC_ORBS,
  MAJOR_ASPECTS,
  MAX_ORB_DEG,
  ORB_SETS,
} from '@/core/aspects/orbs';
import type { CastOptions } from '@/core/chart/cast';
import { ANGLES, DEFAULT_BODIES, EXTRA_POINTS, type PointId } from '@/core/chart/points';
import { ZODIAC_MODES } from '@/core/chart/zodiac';
import { AYANAMSAS } from '@/core/ephemeris/ayanamsa';
import { HOUSE_SYSTEMS } from '@/core/houses/houses';

import type { ChartView } from './chart';
import { siteSchema } from './place';

export const CHART_ORDERS = ['name', 'birth', 'changed'] as const;
export const RULERSHIPS = ['traditional', 'modern'] as const;

const orb = z.number().check(z.gte(0), z.lte(MAX_ORB_DEG));

const settingsSchema = z.object({
  version: z.catch(z.literal(1), 1),
  orbSet: z.catch(z.enum(ORB_SETS), 'broad'),
  customOrbs: z.catch(z.record(z.enum(ASPECT_FAMILIES), z.object({ luminary: orb, other: orb })), BROAD_ORBS),
  minorAspects: z.catch(z.boolean(), false),
  aspectsToAngles: z.catch(z.boolean(), false),
  defaultHouseSystem: z.catch(z.enum(HOUSE_SYSTEMS), 'placidus'),
  defaultZodiacMode: z.catch(z.enum(ZODIAC_MODES), 'tropical-geocentric'),
  ayanamsa: z.catch(z.enum(AYANAMSAS), 'lahiri'),
  showSeconds: z.catch(z.boolean(), false),
  showChiron: z.catch(z.boolean(), true),
  extraPoints: z.catch(z.array(z.enum(EXTRA_POINTS)), []),
  rulership: z.catch(z.enum(RULERSHIPS), 'traditional'),
  darkPictures: z.catch(z.boolean(), false),
  birthDataInPictures: z.catch(z.boolean(), true),
  chartOrder: z.catch(z.enum(CHART_ORDERS), 'name'),
  skySite: z.catch(z.nullable(siteSchema), null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ChartOrder = Settings['chartOrder'];
export type Rulership = Settings['rulership'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function readSettings(stored: unknown): Settings {
  return settingsSchema.safeParse(stored).data ?? DEFAULT_SETTINGS;
}

export function defaultView(settings: Settings): ChartView {
  return { houseSystem: settings.defaultHouseSystem, zodiacMode: settings.defaultZodiacMode };
}

function shownPoints(settings: Settings): PointId[] {
  return [
    ...DEFAULT_BODIES.filter((body) => body !== 'chiron' || settings.showChiron),
    ...EXTRA_POINTS.filter((point) => settings.extraPoints.includes(point)),
    ...ANGLES,
  ];
}

export function castOptionsFor(view: ChartView, settings: Settings): CastOptions {
  return {
    houseSystem: view.houseSystem,
    ayanamsa: view.zodiacMode === 'sidereal' ? settings.ayanamsa : null,
    points: shownPoints(settings),
  };
}

export function aspectRulesFor(settings: Settings): AspectRules {
  return {
    types: settings.minorAspects ? ASPECT_TYPES : MAJOR_ASPECTS,
    orbs: { broad: BROAD_ORBS, classic: CLASSIC_ORBS, custom: settings.customOrbs }[settings.orbSet],
    toAngles: settings.aspectsToAngles,
  };
}
