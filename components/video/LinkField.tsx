import { getStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { LimitedTextScale } from "@/components/ui/Text";
import { icons } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";
import { parseVideoId, parseVideoLink } from "@/lib/video/video-id";

type LinkFieldProps = { text: string; onChangeText: (text: string) => void };

export function LinkField({ text, onChangeText }: LinkFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A link that is being typed is wrong until its last character, which is no reason to complain.
  const [isTyping, setIsTyping] = useState(false);
  const link = parseVideoLink(text);
  const problem = "problem" in link && text.trim() && !isTyping && link.problem;

  function changeText(newText: string): void {
    const isKeystroke = Math.abs(newText.length - text.length) === 1;
    const videoId = parseVideoId(newText);
    setIsTyping(isKeystroke);
    // A pasted message would push its link out of the field.
    onChangeText(videoId && !isKeystroke ? `youtu.be/${videoId}` : newText);
    if (videoId) Keyboard.dismiss();
  }

  const trailing = text ? (
    <>
      {"videoId" in link && (
        <Icon symbol={icons.checkCircle} size={20} color={colors.success} />
      )}
      <IconButton
        label={t("video.link.clear")}
        icon={icons.close}
        variant="plain"
        onPress={() => changeText("")}
        style={styles.clearButton}
      />
    </>
  ) : (
    <LimitedTextScale>
      <Button
        label={t("video.link.paste")}
        variant="tonal"
        isSmall
        onPress={() => void getStringAsync().then(changeText)}
      />
    </LimitedTextScale>
  );

  return (
    <TutorialTarget name="video.link" style={styles.field}>
      <TextField
        label={t("video.link.label")}
        isLabelHidden
        placeholder={t("video.link.placeholder")}
        value={text}
        onChangeText={changeText}
        onBlur={() => setIsTyping(false)}
        error={problem ? t(`video.link.problem.${problem}`) : undefined}
        icon={icons.link}
        trailing={trailing}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </TutorialTarget>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  clearButton: { marginLeft: -spacing.sm },
});
