import { useWindowDimensions } from "react-native";

export function useIsTextEnlarged(): boolean {
  return useWindowDimensions().fontScale > 1;
}
