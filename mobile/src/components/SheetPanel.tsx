import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, usePalette } from '../theme';
import { SheetHeader, SheetHeaderContext, type SheetHeaderProps } from './SheetHeader';

export const SHEET_ANIMATION_MS = 220;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };

export interface SheetProps extends PropsWithChildren<SheetHeaderProps> {
  isOpen: boolean;
  /** Leaves vertical drags to the content, for a wheel picker. */
  isDragDisabled?: boolean;
}

/** The visible part of a Sheet. */
export function SheetPanel({
  title,
  isOpen,
  onClose,
  closeLabel,
  isDragDisabled,
  children,
}: SheetProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  // The index runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const backdropOpacity = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      // A native View ignores `aria-modal`.
      accessibilityViewIsModal={isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }, backdropOpacity]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <SheetHeaderContext value={{ title, onClose, closeLabel }}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={null}
          handleComponent={SheetHeader}
          enablePanDownToClose
          enableOverDrag={false}
          enableContentPanningGesture={!isDragDisabled}
          topInset={insets.top + spacing.xl}
          onClose={isOpen ? onClose : undefined}
          style={[
            styles.sheet,
            { backgroundColor: palette.background, boxShadow: `0 0 0 1px ${palette.border}` },
          ]}
        >
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetHeaderContext>
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: spacing.lg },
});
