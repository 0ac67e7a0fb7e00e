import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { useTutorialTarget } from "@/lib/tutorial/targets";

/** Marks its children as the area that a tutorial step with this `name` highlights. */
export function TutorialTarget({
  name,
  ...props
}: ViewProps & { name: string | undefined }): ReactNode {
  return <View ref={useTutorialTarget(name)} collapsable={false} {...props} />;
}
