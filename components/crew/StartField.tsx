import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { combineDateAndTime } from "@/lib/crew/calendar";
import { useFormatters } from "@/lib/i18n/formatters";
import { useServices } from "@/lib/services/services";
import { icons } from "@/lib/theme/icons";

import { TIME_FORMAT } from "./event-style";

const PARTS = {
  date: {
    icon: icons.calendar,
    format: { day: "numeric", month: "short", year: "numeric" },
  },
  time: { icon: icons.clock, format: TIME_FORMAT },
} as const;

type StartFieldProps = { value: Date; onChange: (value: Date) => void };

function PickerRow({
  mode,
  value,
  onChange,
}: StartFieldProps & { mode: keyof typeof PARTS }): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const label = t(`crew.event.parts.${mode}`);
  const text = useFormatters().formatDate(value, PARTS[mode].format);
  return (
    <ListRow
      title={label}
      icon={PARTS[mode].icon}
      trailing={
        <DateTimePicker
          mode={mode}
          label={label}
          value={value}
          onChange={onChange}
          renderButton={(openDialog) => (
            <Button
              label={text}
              aria-label={`${label}, ${text}`}
              variant="tonal"
              isSmall
              onPress={() => {
                Keyboard.dismiss();
                openDialog();
              }}
            />
          )}
        />
      }
    />
  );
}

/** An event's date and time, in the device's time zone. */
export function StartField({ value, onChange }: StartFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        <PickerRow
          mode="date"
          value={value}
          onChange={(date) => onChange(combineDateAndTime(date, value))}
        />
        <PickerRow
          mode="time"
          value={value}
          onChange={(time) => onChange(combineDateAndTime(value, time))}
        />
      </ListCard>
      <Text variant="bodySmall" color="textSecondary">
        {t("crew.event.zoneHint")}
      </Text>
    </>
  );
}
