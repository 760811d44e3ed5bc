import { type PersonalPlace, placeSchema } from '@/core/records/place';
import { foldLetters } from '@/core/text/fold';

import type { Database } from '../sql';
import { type Found, remove, select, store, type Table } from './table';

export interface PlaceStore {
  list(search?: string): Promise<Found<PersonalPlace>>;
  save(place: PersonalPlace): Promise<void>;
  remove(id: string): Promise<void>;
}

export const PLACES: Table<PersonalPlace> = {
  name: 'places',
  schema: placeSchema,
  derived: { sortName: ({ name }) => foldLetters(name) },
  revive: (row) => ({ dst: row.dst === 1, timezoneId: row.timezoneId ?? undefined }),
};

export function placeStore({ read, write }: Database): PlaceStore {
  return {
    list: (search = '') =>
      read((sql) =>
        select(sql, PLACES, 'WHERE instr(sortName, ?) ORDER BY sortName', [foldLetters(search.trim())]),
      ),
    save: (place) => write((sql) => store(sql, PLACES, [place])),
    remove: (id) => write((sql) => remove(sql, PLACES, id)),
  };
}
