import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "../../../core/theme";
import { Field, Text, Touchable, useFormField } from "../../../shared/components";
import { type RatingName, RATINGS } from "./riskScale";

/** A 1–5 picker. The names of the two ends show until a rating is chosen, and then its name. */
export function RatingField({ name }: { name: RatingName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, error, setValue } = useFormField<number>(name);
  const label = t(`risks.fields.${name}`);
  const selectedRating = RATINGS[value - 1];
  const formatRating = (rating: (typeof RATINGS)[number]) =>
    t("risks.rating", { rating, name: t(`risks.ratings.${name}.${rating}`) });

  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={formatRating(rating)}
            aria-checked={rating === value}
            onPress={() => setValue(rating)}
            style={[
              styles.option,
              { borderColor: error ? colors.errorSolid : colors.border },
              rating === value && {
                borderColor: colors.accent,
                backgroundColor: colors.accentTint,
              },
            ]}
          >
            <Text variant="sectionTitle" color={rating === value ? "accent" : "textSecondary"}>
              {rating}
            </Text>
          </Touchable>
        ))}
      </View>
      {selectedRating ? (
        <Text variant="label" color="accent">
          {formatRating(selectedRating)}
        </Text>
      ) : (
        <View style={[styles.row, styles.scaleEnds]}>
          {([1, 5] as const).map((rating) => (
            <Text key={rating} variant="bodySmall" color="textMuted">
              {formatRating(rating)}
            </Text>
          ))}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", columnGap: spacing.sm },
  option: { flex: 1, alignItems: "center", borderWidth: 1, borderRadius: radius.control },
  scaleEnds: { flexWrap: "wrap", justifyContent: "space-between" },
});
