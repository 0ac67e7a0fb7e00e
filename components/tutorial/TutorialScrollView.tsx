import { useRef, type ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { TutorialScrollContent } from "./TutorialScrollContent";

export function TutorialScrollView({
  contentContainerStyle,
  children,
  ...props
}: ScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView ref={scrollRef} {...props}>
      <TutorialScrollContent
        scrollRef={scrollRef}
        style={contentContainerStyle}
      >
        {children}
      </TutorialScrollContent>
    </ScrollView>
  );
}
