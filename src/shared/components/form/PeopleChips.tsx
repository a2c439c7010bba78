import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { radius, sizes, spacing, useTheme } from "../../../core/theme";
import { Avatar } from "../Avatar";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

const COLLAPSED_CHIP_COUNT = 12;

interface PeopleChipsProps<Person> {
  people: readonly Person[];
  /** The accessible name of the add button, such as "Add participants". */
  addLabel: string;
  onAdd: () => void;
  onRemove: (person: Person) => void;
}

/** The selected people as removable chips. Wrap it in a `Field` for a label and an error. */
export function PeopleChips<Person extends { id: string; name: string }>({
  people,
  addLabel,
  onAdd,
  onRemove,
}: PeopleChipsProps<Person>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePeople = isExpanded ? people : people.slice(0, COLLAPSED_CHIP_COUNT);
  const hiddenCount = people.length - visiblePeople.length;
  return (
    <View style={styles.chips}>
      {visiblePeople.map((person) => (
        <Touchable
          key={person.id}
          aria-label={t("common.removeItem", { name: person.name })}
          onPress={() => onRemove(person)}
          style={styles.target}
        >
          <View style={[styles.chip, { borderColor: colors.border }]}>
            <Avatar name={person.name} size="tiny" />
            <Text variant="bodySmall" numberOfLines={1} style={styles.name}>
              {person.name}
            </Text>
            <Icon name="x" size={14} color="textMuted" />
          </View>
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="subtle"
          size="small"
          label={t("common.showMoreCount", { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Button
        variant="text"
        size="small"
        icon="plus"
        label={t("common.add")}
        aria-label={addLabel}
        onPress={() => {
          Keyboard.dismiss();
          onAdd();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: { maxWidth: "100%", paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.smallControl,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 5,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  name: { flexShrink: 1 },
});
