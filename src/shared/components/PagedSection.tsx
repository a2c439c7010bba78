import { type ComponentProps, Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "./Button";
import type { ListRowProps } from "./ListRow";
import { getListItems, type ListQueryResult } from "./QueryList";
import { QuerySection } from "./QueryView";
import { SectionHeader } from "./SectionHeader";
import { Text } from "./Text";

interface PagedSectionProps<Item> extends ComponentProps<typeof SectionHeader> {
  query: ListQueryResult<Item>;
  emptyText: string;
  renderItem: (item: Item, rowProps: Pick<ListRowProps, "hasGutter" | "hasDivider">) => ReactNode;
}

/** A titled list with "Show more", for a page that supplies the gutter and the scrolling. */
export function PagedSection<Item extends { id: string }>({
  query,
  emptyText,
  renderItem,
  ...headerProps
}: PagedSectionProps<Item>) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader {...headerProps} />
      <QuerySection query={query}>
        {(data) => {
          const items = getListItems(data);
          if (items.length === 0) {
            return (
              <Text variant="bodySmall" color="textMuted">
                {emptyText}
              </Text>
            );
          }
          return items.map((item, index) => (
            <Fragment key={item.id}>
              {renderItem(item, { hasGutter: false, hasDivider: index < items.length - 1 })}
            </Fragment>
          ));
        }}
      </QuerySection>
      {query.hasNextPage && (
        <Button
          variant="text"
          size="small"
          label={t("common.showMore")}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage?.()}
        />
      )}
    </View>
  );
}
