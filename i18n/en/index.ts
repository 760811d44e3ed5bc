import { astrology } from './astrology';
import { chart } from './chart';
import { common } from './common';
import { entry } from './entry';
import { glossary } from './glossary';
import { library } from './library';
import { problems } from './problems';
import { settings } from './settings';
import { study } from './study';
import { techniques } from './techniques';

export const en = {
  ...common,
  ...astrology,
  ...chart,
  ...entry,
  ...library,
  ...settings,
  ...techniques,
  ...study,
  glossary,
  problems,
};
