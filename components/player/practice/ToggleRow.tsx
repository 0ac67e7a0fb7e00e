import type { ComponentProps, ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { Toggle } from "@/components/ui/Toggle";

type ToggleRowProps = ComponentProps<typeof Toggle> & { subtitle: string };

export function ToggleRow({ subtitle, ...toggle }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      title={toggle.label}
      subtitle={subtitle}
      trailing={<Toggle {...toggle} />}
    />
  );
}
