import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { useServices } from "../../../core/services";
import { radius, spacing } from "../../../core/theme";
import type { TwoFactorSetup } from "../../../shared/api/generated";
import { Button, ButtonRow, Card, showToast, Text } from "../../../shared/components";
import { CopyButton } from "./CopyButton";

const QR_CODE_SIZE = 164;
const QUIET_ZONE_SIZE = 16;

/** The three ways to hand a secret to an authenticator: QR code, key and link. */
export function AuthenticatorPanel({ secret, otpauthUri }: TwoFactorSetup) {
  const { t } = useTranslation();
  const { links } = useServices();

  function openAuthenticator() {
    links.openUrl(otpauthUri).catch(() => showToast(t("auth.enrolment.noAuthenticator"), "error"));
  }

  return (
    <Card variant="filled" style={styles.panel}>
      {/* The code stays black on white in the dark theme, since scanners expect that. */}
      <View accessible role="img" aria-label={t("auth.enrolment.qrCode")} style={styles.qrCode}>
        <QRCode value={otpauthUri} size={QR_CODE_SIZE} quietZone={QUIET_ZONE_SIZE} />
      </View>
      <View>
        <Text variant="caption" color="textMuted" align="center">
          {t("auth.enrolment.key")}
        </Text>
        <Text selectable variant="label" align="center">
          {secret.match(/.{1,4}/g)?.join(" ")}
        </Text>
      </View>
      <ButtonRow>
        <CopyButton size="small" label={t("auth.enrolment.copyKey")} text={secret} />
        <Button
          variant="secondary"
          size="small"
          icon="external-link"
          label={t("auth.enrolment.openAuthenticator")}
          onPress={openAuthenticator}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  qrCode: { alignSelf: "center", borderRadius: radius.control, overflow: "hidden" },
});
