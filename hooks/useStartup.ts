/** Opens what every screen needs: fonts, the ephemeris, the library and the settings. */
import Feather from '@expo/vector-icons/Feather';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { NotoSerif_500Medium } from '@expo-google-fonts/noto-serif/500Medium';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import symbolFont from '@/assets/fonts/CuspwrightSymbols.ttf';
import type { Resources } from '@/contexts/resources';
import { useServices } from '@/contexts/services';
import type { Settings } from '@/core/records/settings';
import { fonts } from '@/theme';

const FONT_FILES = {
  [fonts.regular]: Manrope_400Regular,
  [fonts.strong]: Manrope_600SemiBold,
  [fonts.serif]: NotoSerif_500Medium,
  [fonts.symbols]: symbolFont,
  ...Feather.font,
};

export function useStartup(): UseQueryResult<Resources & { settings: Settings }> {
  const services = useServices();
  return useQuery({
    queryKey: ['startup'],
    async queryFn() {
      // A file that will not go now is tried again at the next start.
      services.files.clearTemporary().catch(() => undefined);
      const [library, ephemeris, settings] = await Promise.all([
        services.openLibrary(),
        services.loadEphemeris(),
        services.settings.load(),
        loadAsync(FONT_FILES),
      ]);
      return { library, ephemeris, settings };
    },
  });
}
