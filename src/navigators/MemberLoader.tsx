import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "../shared/api/errors";
import { useGetMeQuery } from "../shared/api/me";
import { Button, EmptyState, Spinner } from "../shared/components";
import { useAppDispatch, useAppSelector } from "../store";
import { selectMember } from "../store/sessionSlice";
import { signOut } from "../store/sessionThunks";

/** Keeps GET /me current, and renders `children` once a stored or loaded member exists. */
export function MemberLoader({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const member = useAppSelector(selectMember);
  const { error, isFetching, refetch } = useGetMeQuery();

  if (member) return children;
  if (isFetching || !error) {
    return (
      <View style={styles.loading}>
        <Spinner />
      </View>
    );
  }
  return (
    <EmptyState
      icon="circle-alert"
      title={t("navigation.memberLoadFailed")}
      description={getErrorMessage(error)}
      action={{ label: t("navigation.retry"), onPress: refetch }}
    >
      <Button
        variant="secondary"
        label={t("navigation.backToSignIn")}
        onPress={() => dispatch(signOut())}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: "center" },
});
