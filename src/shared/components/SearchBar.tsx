import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";
import { InputButton } from "./InputButton";

const MAX_SEARCH_LENGTH = 200;

const searchIcon = <Icon name="search" size={18} color="textMuted" />;

interface SearchBarProps extends Omit<InputProps, "aria-label"> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBar(props: SearchBarProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      leading={searchIcon}
      trailing={
        props.value !== "" && (
          <IconButton
            icon="x"
            iconSize={18}
            color="textMuted"
            label={t("common.clearSearch")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}

interface SearchButtonProps {
  placeholder: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a `SearchBar` and opens a search page. */
export function SearchButton(props: SearchButtonProps) {
  return <InputButton aria-label={props.placeholder} leading={searchIcon} icon={null} {...props} />;
}
