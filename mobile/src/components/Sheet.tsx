import { useContext, useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { useOverlay } from '../hooks/useOverlay';
import { AreaContext } from '../theme';
import { SHEET_ANIMATION_MS, SheetPanel, type SheetProps } from './SheetPanel';

/** A bottom sheet that is as tall as its content. Its children are mounted only while it shows. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose } = props;
  const area = useContext(AreaContext);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useOverlay(isOpen);
  useAndroidBack(isOpen, onClose);
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    } else if (isMounted) {
      const timer = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal>
      <AreaContext value={area}>
        <SheetPanel {...props} />
      </AreaContext>
    </Portal>
  );
}
