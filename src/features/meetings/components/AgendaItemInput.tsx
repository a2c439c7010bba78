import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { floatingShadow, spacing, useTheme } from "../../../core/theme";
import { IconButton, Input, Text, useFormField } from "../../../shared/components";

/** Less than a scroll view's threshold, so that the handle's gesture activates first. */
const DRAG_THRESHOLD = 4;

interface AgendaItemInputProps {
  name: string;
  position: number;
  autoFocus: boolean;
  isDragged: boolean;
  /** The offset that makes room for another row's drag. */
  shiftY: number;
  onHeightChange: (height: number) => void;
  onDrag: (offsetY: number) => void;
  onDrop: (offsetY: number) => void;
  onOpenMenu: () => void;
  onSubmit: () => void;
}

export function AgendaItemInput({
  name,
  position,
  autoFocus,
  isDragged,
  shiftY,
  onHeightChange,
  onDrag,
  onDrop,
  onOpenMenu,
  onSubmit,
}: AgendaItemInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, error, setValue, markTouched } = useFormField<string>(name);
  const dragOffsetY = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: dragOffsetY.get() + shiftY }] }),
    [dragOffsetY, shiftY],
  );
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationY }) => {
      dragOffsetY.set(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, isCompleted) => {
      // The release can also press the handle; `isDragged` must still be true at that point.
      requestAnimationFrame(() => {
        dragOffsetY.set(0);
        onDrop(isCompleted ? translationY : 0);
      });
    });

  return (
    <Animated.View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.row, isDragged && styles.draggedRow, offsetStyle]}
    >
      <Input
        aria-label={t("meetings.agenda.item", { position })}
        value={value}
        onChangeText={setValue}
        onBlur={markTouched}
        hasError={!!error}
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        leading={
          <Text aria-hidden color="textMuted">
            {position}
          </Text>
        }
        trailing={
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <IconButton
                icon="grip-vertical"
                iconSize={18}
                color="textMuted"
                label={t("meetings.agenda.itemActions", { position })}
                onPress={() => !isDragged && onOpenMenu()}
              />
            </View>
          </GestureDetector>
        }
        style={[{ backgroundColor: colors.background }, isDragged && styles.draggedInput]}
      />
      {!!error && (
        <Text role="alert" variant="bodySmall" color="error">
          {error}
        </Text>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm, gap: spacing.xs },
  draggedRow: { zIndex: 1 },
  draggedInput: { boxShadow: floatingShadow },
});
