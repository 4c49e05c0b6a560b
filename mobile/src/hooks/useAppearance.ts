import { useDeviceValue } from './useStoredValue';

export type AppearanceSetting = 'system' | 'light' | 'dark';

export function useAppearance(): ReturnType<typeof useDeviceValue<AppearanceSetting>> {
  return useDeviceValue<AppearanceSetting>('appearance', 'system');
}
