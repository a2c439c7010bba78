import { type Ref, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
}

/**
 * FlashList's `CellRendererComponent`. A layout event can arrive after the list has shrunk, and
 * FlashList's handler throws for an index that no longer exists (Shopify/flash-list#2291). Such an
 * event goes to the cell's current handler, or is dropped if the cell has unmounted.
 */
export function ListCell({ ref, onLayout, style, children }: ListCellProps) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}
