import { replaceEqualDeep } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { FormatsContext } from '../hooks/useFormats';
import { NowContext } from '../hooks/useNow';
import { useServices } from '../hooks/useServices';
import { TimeZoneContext } from '../hooks/useTimeZone';
import { TodayContext } from '../hooks/useToday';
import { createFormats } from '../lib/format/createFormats';

/** Provides the time and the locale settings, and rereads both every minute and on foreground. */
export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const { getLocaleSettings } = useServices();
  const [now, setNow] = useState(() => new Date());
  const [localeSettings, setLocaleSettings] = useState(getLocaleSettings);

  const readDeviceClock = useCallback(() => {
    setNow(new Date());
    setLocaleSettings((previous) => replaceEqualDeep(previous, getLocaleSettings()));
  }, [getLocaleSettings]);

  useForegroundEffect(readDeviceClock);
  useEffect(() => {
    const delay = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timer = setTimeout(readDeviceClock, delay);
    return () => clearTimeout(timer);
  }, [now, readDeviceClock]);

  const midnightTime = startOfDay(now).getTime();
  const today = useMemo(() => new Date(midnightTime), [midnightTime]);
  const formats = useMemo(() => createFormats(localeSettings), [localeSettings]);

  return (
    <FormatsContext value={formats}>
      <TimeZoneContext value={localeSettings.timeZone}>
        <TodayContext value={today}>
          <NowContext value={now}>{children}</NowContext>
        </TodayContext>
      </TimeZoneContext>
    </FormatsContext>
  );
}
