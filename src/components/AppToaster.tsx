import { Toaster } from 'sonner-native';

import { radius, typography, useTheme } from '@/theme';

import { Icon } from './Icon';

export function AppToaster() {
  const { colors } = useTheme();
  return (
    <Toaster
      position="top-center"
      visibleToasts={1}
      // The iOS overlay is modal, which confines VoiceOver to the toast.
      fullWindowOverlay={false}
      duration={2500}
      icons={{
        success: <Icon name="checkmark-circle" color="onInverse" />,
        error: <Icon name="alert-circle" color="onInverse" />,
        info: <Icon name="information-circle" color="onInverse" />,
      }}
      toastOptions={{
        style: { borderRadius: radius.card, backgroundColor: colors.inverseSurface },
        titleStyle: { ...typography.smallBold, color: colors.onInverse },
      }}
    />
  );
}
