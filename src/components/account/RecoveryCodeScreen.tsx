import Copy from "lucide-react-native/icons/copy";
import KeyRound from "lucide-react-native/icons/key-round";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { createFontStyle } from "../../theme/fontStyle";
import { RADII, SPACING } from "../../theme/metrics";
import { FONT_FACES } from "../../theme/typography";
import { ModalScreen } from "../overlay/ModalScreen";
import { useCopyText } from "../overlay/useCopyText";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { GroupedList } from "../ui/GroupedList";
import { SwitchRow } from "../ui/GroupedRow";
import { Icon } from "../ui/Icon";
import { useDismissalGuard } from "./useDismissalGuard";

const CODE_METRICS = { fontSize: 22, lineHeight: 32, letterSpacing: 1 };
/** Fits three of the code's six groups, so that it wraps into two equal lines. */
const CODE_WIDTH = 230;

interface RecoveryCodeScreenProps {
  recoveryCode: string;
  /** True after a password reset, which revokes the previous code. */
  isReplacement: boolean;
  onDone: () => void;
}

/** Cannot be left until the user confirms that the code is saved, because the server keeps only its hash. */
export function RecoveryCodeScreen({ recoveryCode, isReplacement, onDone }: RecoveryCodeScreenProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const copyText = useCopyText();
  const [isSaved, setIsSaved] = useState(false);
  useDismissalGuard(!isSaved, t("account.recoveryCode.saveFirst"));

  return (
    <ModalScreen
      title={t("account.recoveryCode.title")}
      header={false}
      footer={<Button label={t("common.done")} disabled={!isSaved} onPress={onDone} />}
    >
      <View style={styles.introduction}>
        <View style={styles.iconBackground}>
          <Icon icon={KeyRound} size={30} color="accentText" maxScale={1.25} />
        </View>
        <AppText variant="heading" headingLevel={1} align="center">
          {t("account.recoveryCode.title")}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t("account.recoveryCode.intro")}
        </AppText>
      </View>
      {isReplacement && <Banner tone="success" message={t("account.recoveryCode.replacesOldCode")} />}
      <Card style={styles.card}>
        {/* A line cannot break between a hyphen and a digit. The code is also valid with spaces. */}
        <AppText selectable align="center" style={styles.code}>
          {recoveryCode.replaceAll("-", " ")}
        </AppText>
        <Button
          icon={Copy}
          label={t("account.recoveryCode.copy")}
          variant="secondary"
          onPress={() => void copyText(recoveryCode)}
        />
      </Card>
      <GroupedList caption={t("account.recoveryCode.advice")}>
        <SwitchRow label={t("account.recoveryCode.saved")} value={isSaved} onChange={setIsSaved} />
      </GroupedList>
    </ModalScreen>
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) => ({
  introduction: { gap: SPACING.sm, paddingTop: SPACING.lg },
  iconBackground: {
    alignSelf: "center",
    marginBottom: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentBackground,
  },
  card: { gap: SPACING.lg, paddingVertical: SPACING.lg },
  code: {
    ...createFontStyle(FONT_FACES.monospace, CODE_METRICS, fontScale),
    alignSelf: "center",
    width: CODE_WIDTH * fontScale,
    maxWidth: "100%",
  },
}));
