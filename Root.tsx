/** The app, given its services. */
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/contexts/services';
import type { Services } from '@/services/services';

const routes = require.context('./app', true, /\.tsx$/);

export function startApp(services: Services): void {
  function Root(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }
  void preventAutoHideAsync();
  registerRootComponent(Root);
}
