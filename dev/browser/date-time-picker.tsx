import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import type { ReactNode } from "react";

import type { DateTimePickerProps } from "@/lib/services/date-time-picker";
import { useTheme } from "@/lib/theme/theme";
import { radius, sizes, spacing, typography } from "@/lib/theme/tokens";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={({ target }) => {
        const date = parse(target.value, INPUT_FORMATS[mode], value);
        if (isValid(date)) onChange(date);
      }}
      style={{
        height: sizes.touchTarget,
        paddingInline: spacing.md,
        border: "none",
        borderRadius: radius.input,
        backgroundColor: colors.primaryContainer,
        color: colors.primary,
        colorScheme: isDark ? "dark" : "light",
        fontFamily: typography.bodyStrong.fontFamily,
        fontSize: typography.bodyStrong.fontSize,
      }}
    />
  );
}
