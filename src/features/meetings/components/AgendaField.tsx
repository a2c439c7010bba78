import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button, Field, MenuDrawer, type MenuItem, useFormField } from "../../../shared/components";
import { type AgendaItemValue, MAX_AGENDA_ITEM_COUNT } from "../utils/meetingForm";
import { getDropIndex, moveItem } from "../utils/reorder";
import { AgendaItemInput } from "./AgendaItemInput";

interface Drag {
  index: number;
  dropIndex: number;
  rowHeight: number;
}

/** Returns the distance by which the row at `index` moves to make room for the dragged row. */
function getRowShift(index: number, drag: Drag | null): number {
  if (drag && drag.index < index && index <= drag.dropIndex) return -drag.rowHeight;
  if (drag && drag.dropIndex <= index && index < drag.index) return drag.rowHeight;
  return 0;
}

/** The editable agenda. A row moves by dragging its handle, or from the handle's menu. */
export function AgendaField({ name }: { name: string }) {
  const { t } = useTranslation();
  const { value: items, error, setValue: setItems } = useFormField<AgendaItemValue[]>(name);
  const [addedKey, setAddedKey] = useState<string>();
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const [drag, setDrag] = useState<Drag | null>(null);
  const rowHeightsRef = useRef(new Map<string, number>());
  const isFull = items.length >= MAX_AGENDA_ITEM_COUNT;

  function insertItem(index: number) {
    if (isFull) return;
    const key = randomUUID();
    setAddedKey(key);
    setItems([...items.slice(0, index), { key, text: "" }, ...items.slice(index)]);
  }

  function measureDrag(index: number, offsetY: number): Drag {
    const rowHeights = items.map((item) => rowHeightsRef.current.get(item.key) ?? 0);
    const dropIndex = getDropIndex(rowHeights, index, offsetY);
    return { index, dropIndex, rowHeight: rowHeights[index] ?? 0 };
  }

  function dragItem(index: number, offsetY: number) {
    const nextDrag = measureDrag(index, offsetY);
    if (nextDrag.dropIndex !== drag?.dropIndex) setDrag(nextDrag);
  }

  function dropItem(index: number, offsetY: number) {
    setDrag(null);
    setItems(moveItem(items, index, measureDrag(index, offsetY).dropIndex));
  }

  function buildMenuItems(index: number): MenuItem[] {
    const moves = [
      { label: t("meetings.agenda.moveUp"), icon: "arrow-up", toIndex: index - 1 },
      { label: t("meetings.agenda.moveDown"), icon: "arrow-down", toIndex: index + 1 },
    ] as const;
    return [
      ...moves
        .filter(({ toIndex }) => toIndex >= 0 && toIndex < items.length)
        .map((move) => ({
          ...move,
          onPress: () => setItems(moveItem(items, index, move.toIndex)),
        })),
      {
        label: t("common.remove"),
        icon: "trash",
        tone: "error",
        onPress: () => setItems(items.filter((_item, itemIndex) => itemIndex !== index)),
      },
    ];
  }

  return (
    <Field
      label={t("meetings.agenda.title")}
      error={error}
      hint={isFull ? t("meetings.agenda.limit", { count: MAX_AGENDA_ITEM_COUNT }) : undefined}
    >
      <View>
        {items.map((item, index) => (
          <AgendaItemInput
            key={item.key}
            name={`${name}.${index}.text`}
            position={index + 1}
            autoFocus={item.key === addedKey}
            isDragged={drag?.index === index}
            shiftY={getRowShift(index, drag)}
            onHeightChange={(height) => rowHeightsRef.current.set(item.key, height)}
            onDrag={(offsetY) => dragItem(index, offsetY)}
            onDrop={(offsetY) => dropItem(index, offsetY)}
            onOpenMenu={() => {
              Keyboard.dismiss();
              setMenuIndex(index);
            }}
            onSubmit={() => (item.text.trim() ? insertItem(index + 1) : Keyboard.dismiss())}
          />
        ))}
        {!isFull && (
          <Button
            variant="text"
            size="small"
            icon="plus"
            label={t("meetings.agenda.add")}
            onPress={() => insertItem(items.length)}
            style={styles.addButton}
          />
        )}
      </View>
      {menuIndex !== null && (
        <MenuDrawer
          isOpen
          onClose={() => setMenuIndex(null)}
          title={t("meetings.agenda.item", { position: menuIndex + 1 })}
          items={buildMenuItems(menuIndex)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: "flex-start" },
});
