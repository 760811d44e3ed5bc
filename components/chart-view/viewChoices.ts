/** The house systems and zodiacs as choices, for the toolbar and for Settings. */
import { ZODIAC_MODES, type ZodiacMode } from '@/core/chart/zodiac';
import { HOUSE_SYSTEMS, type HouseSystem } from '@/core/houses/houses';
import { t } from '@/i18n';

export const HOUSE_CHOICES = {
  options: HOUSE_SYSTEMS,
  labelOf: (system: HouseSystem): string => t(`houseSystems.${system}.name`),
  detailOf: (system: HouseSystem): string => t(`houseSystems.${system}.rule`),
};

export const ZODIAC_CHOICES = {
  options: ZODIAC_MODES,
  labelOf: (mode: ZodiacMode): string => t(`zodiacs.${mode}.name`),
  detailOf: (mode: ZodiacMode): string => t(`zodiacs.${mode}.rule`),
};
