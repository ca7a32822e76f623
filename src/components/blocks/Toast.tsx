import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/src/components/atoms/Notice';
import { hideToast, useToastStore } from '@/src/store/toastStore';
import { radii, spacing } from '@/src/theme';

const TOAST_DURATION_MS = 3500;

export function Toast() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <View
        style={{
          position: 'absolute',
          top: insets.top + spacing.xs,
          start: spacing.md,
          end: spacing.md,
          borderRadius: radii.card,
          boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
          pointerEvents: 'none',
        }}
      >
        <Notice message={toast.message} tone={toast.tone} />
      </View>
    )
  );
}
