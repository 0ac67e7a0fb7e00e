import { useState, type ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useIsTextEnlarged } from "@/lib/ui/use-is-text-enlarged";

type Choice<Value> = { value: Value; label: string; preview?: ReactNode };

type ChoiceRowProps<Value> = Pick<ListRowProps, "title" | "icon" | "tint"> & {
  choices: Choice<Value>[];
  value: Value;
  /** Replaces the selected choice's label in the row. */
  valueLabel?: string;
  note?: string;
  onChange: (value: Value) => void;
};

/** A setting that shows its value and opens a sheet of choices. */
export function ChoiceRow<Value>({
  choices,
  value,
  valueLabel,
  note,
  onChange,
  ...row
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selected = choices.find((choice) => choice.value === value);
  const preview = useIsTextEnlarged() ? undefined : selected?.preview;
  return (
    <>
      <ListRow
        {...row}
        value={preview ? undefined : (valueLabel ?? selected?.label)}
        trailing={preview}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={row.title} onClose={() => setIsOpen(false)}>
          <ListCard role="radiogroup">
            {choices.map((choice) => (
              <ListRow
                key={choice.label}
                title={choice.label}
                trailing={choice.preview}
                isSelected={choice === selected}
                onPress={() => {
                  onChange(choice.value);
                  setIsOpen(false);
                }}
              />
            ))}
          </ListCard>
          {note ? (
            <Text variant="bodySmall" color="textSecondary">
              {note}
            </Text>
          ) : null}
        </Sheet>
      )}
    </>
  );
}
