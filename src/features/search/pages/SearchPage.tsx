import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { EmptyState, Screen, ScrollContent, SearchBar } from "../../../shared/components";
import { useDebouncedValue } from "../../../shared/utils/useDebouncedValue";
import { SearchResultList } from "../components/SearchResultList";

const MIN_SEARCH_LENGTH = 2;

export function SearchPage() {
  useScreenMasking();
  const { t } = useTranslation();
  const [input, setInput] = useState("");
  const text = useDebouncedValue(input.trim());
  // The server counts code points, and one emoji is two UTF-16 units.
  const isSearchable = [...text].length >= MIN_SEARCH_LENGTH;

  return (
    <Screen title={t("search.title")}>
      <View style={styles.searchBar}>
        <SearchBar
          autoFocus
          placeholder={t("search.placeholder")}
          value={input}
          onChangeText={setInput}
        />
      </View>
      {isSearchable ? (
        <SearchResultList text={text} />
      ) : (
        <ScrollContent>
          <EmptyState
            isCompact
            icon="search"
            title={t("search.prompt.title")}
            description={t("search.prompt.description")}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
