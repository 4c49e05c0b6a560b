import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmProvider } from '../components/ConfirmProvider';
import { OverlayHost } from '../components/OverlayHost';
import { ToastHost } from '../components/ToastHost';
import { AreaContext, sizes } from '../theme';
import { AREA_BY_ROUTE } from './routeAreas';
import type { RootStackParamList } from './types';

const BAR_HEIGHT_BY_ROUTE: Partial<Record<keyof RootStackParamList, number>> = {
  Tabs: sizes.tabBar,
  FamilySetup: sizes.bottomBar,
  ListDetail: sizes.bottomBar,
  ShoppingMode: sizes.bottomBar,
  BirthdayImport: sizes.bottomBar,
  EventImport: sizes.bottomBar,
  Subscription: sizes.bottomBar,
};

interface Props extends PropsWithChildren {
  route: { name: keyof RootStackParamList };
}

/** Gives each screen its own gesture root and overlays, because a native modal covers those of the root. */
export function ScreenLayout({ route, children }: Props): ReactNode {
  return (
    <AreaContext value={AREA_BY_ROUTE[route.name]}>
      <GestureHandlerRootView>
        <OverlayHost>
          <ConfirmProvider>{children}</ConfirmProvider>
        </OverlayHost>
        <ToastHost barHeight={BAR_HEIGHT_BY_ROUTE[route.name]} />
      </GestureHandlerRootView>
    </AreaContext>
  );
}
