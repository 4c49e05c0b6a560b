import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { View } from 'react-native';

import { createStandInServices } from '../dev/createStandInServices';
import { createFakePush } from '../dev/standIns/push';
import {
  DEFAULT_STAND_IN_STATE,
  setStandInState,
  type StandInState,
} from '../dev/standIns/standInState';
import { AppProviders } from '../src/components/AppProviders';
import type { DateTimeInputProps } from '../src/components/DateTimeField';
import { AREA_BY_ROUTE } from '../src/navigation/routeAreas';
import { ScreenLayout } from '../src/navigation/ScreenLayout';
import type { RootStackParamList, ScreenProps } from '../src/navigation/types';
import type { AppServices } from '../src/services/AppServices';
import type { SyncEngine } from '../src/sync/createSyncEngine';
import { createTestEngine } from './createTestEngine';
import { LOCALE_SETTINGS } from './formats';

type RouteName = keyof RootStackParamList;

interface RenderOptions {
  /** The first screen is opened above a blank one. A tab's screen goes under `Tabs`. Other routes are blank. */
  screens: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
  params?: object;
  engine?: SyncEngine;
  services?: Partial<AppServices>;
  standIns?: Partial<StandInState>;
}

const Stack = createNativeStackNavigator<RootStackParamList>();

function BlankScreen() {
  return null;
}

function TestDateTimeInput({ label, children }: DateTimeInputProps) {
  return <View aria-label={label}>{children}</View>;
}

/** Acts as the platform's picker of the DateTimeField named `label`. */
export function pickDateTime(label: string, value: Date) {
  return act(async () => fireEvent(screen.getByLabelText(label), 'change', value));
}

function createTestServices(overrides?: Partial<AppServices>): AppServices {
  return {
    ...createStandInServices('http://localhost', createFakePush()),
    DateTimeInput: TestDateTimeInput,
    getLocaleSettings: () => LOCALE_SETTINGS,
    openSettings: jest.fn(async () => {}),
    setNativeAppearance: jest.fn(),
    ...overrides,
  };
}

/** Renders screens inside the app's providers and a real navigator. */
export async function renderApp({ screens, params, standIns, ...options }: RenderOptions) {
  setStandInState({ ...DEFAULT_STAND_IN_STATE, ...standIns });
  const engine = options.engine ?? (await createTestEngine());
  const services = createTestServices(options.services);
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const routes = [{ name: 'FamilyLoading' }, { name: Object.keys(screens)[0]!, params }];

  await renderAsync(
    <AppProviders engine={engine} services={services}>
      <NavigationContainer ref={navigation} initialState={{ routes }}>
        <Stack.Navigator
          screenLayout={({ route, children }) => (
            <ScreenLayout route={route}>{children}</ScreenLayout>
          )}
          screenOptions={{ headerShown: false }}
        >
          {(Object.keys(AREA_BY_ROUTE) as RouteName[]).map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              component={(screens[name] ?? BlankScreen) as ComponentType}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { engine, services, navigation };
}
