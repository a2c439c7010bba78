import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { TabPageProps } from "../../../core/navigation/routes";
import { spacing } from "../../../core/theme";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { QueryView, Screen, SearchButton } from "../../../shared/components";
import { useNow } from "../../../shared/utils/useNow";
import { UnsavedMinutesBanners } from "../../minutes/components/UnsavedMinutesBanners";
import { HomeContent } from "../components/HomeContent";
import { HomeSkeleton } from "../components/HomeSkeleton";
import { useHomeQuery } from "../hooks/useHomeQuery";

export function HomePage({ navigation }: TabPageProps<"Home">) {
  useScreenMasking();
  const { t } = useTranslation();
  const now = useNow();
  const query = useHomeQuery(now);

  return (
    <Screen>
      <SearchButton
        placeholder={t("search.placeholder")}
        onPress={() => navigation.navigate("Search")}
        style={styles.search}
      />
      <QueryView query={query} skeleton={<HomeSkeleton />} isPadded={false}>
        {(home) => (
          <>
            <UnsavedMinutesBanners style={styles.banner} />
            <HomeContent home={home} now={now} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
});
