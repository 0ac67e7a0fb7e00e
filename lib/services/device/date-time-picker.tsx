import NativePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import type { DateTimePickerProps } from "@/lib/services/date-time-picker";
import { useTheme } from "@/lib/theme/theme";

export function DeviceDateTimePicker({
  mode,
  label,
  value,
  onChange,
  renderButton,
}: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const onValueChange = (_event: unknown, date: Date): void => onChange(date);

  if (Platform.OS === "android") {
    return renderButton(() => {
      const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
      DateTimePickerAndroid.open({ mode, value, is24Hour, onValueChange });
    });
  }
  return (
    <NativePicker
      accessibilityLabel={label}
      display="compact"
      mode={mode}
      value={value}
      accentColor={colors.primary}
      themeVariant={isDark ? "dark" : "light"}
      onValueChange={onValueChange}
    />
  );
}
