import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { Transcript, TranscriptSegmentDetail } from "../../../shared/api/generated";
import { Banner, Button, EmptyState, ListCell, SearchBar, Text } from "../../../shared/components";
import { normaliseText, splitWords } from "../../../shared/utils/textSearch";
import { useDebouncedValue } from "../../../shared/utils/useDebouncedValue";
import { usePlaybackValue } from "../hooks/usePlayback";
import type { Playback } from "../model/Playback";
import { findSegmentIndex } from "../model/transcript";
import { TranscriptRow } from "./TranscriptRow";

interface TranscriptViewProps {
  transcript: Transcript;
  playback: Playback;
}

/** A virtualised transcript that follows playback until the user scrolls or searches. */
export function TranscriptView({ transcript, playback }: TranscriptViewProps) {
  const { segments } = transcript;
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<TranscriptSegmentDetail>>(null);
  const [input, setInput] = useState("");
  const [isFollowing, setIsFollowing] = useState(true);
  const [isLoaded, setIsLoaded] = useState(false);
  const searchText = useDebouncedValue(input.trim());
  const searchWords = useMemo(() => splitWords(searchText), [searchText]);
  const isPlaying = usePlaybackValue(playback, ({ state }) => state !== "paused");
  const currentIndex = usePlaybackValue(playback, ({ state, positionSec }) =>
    state === "paused" && positionSec === 0 ? -1 : findSegmentIndex(segments, positionSec),
  );

  const matches = useMemo(
    () =>
      segments.filter(({ text }) =>
        searchWords.every((word) => normaliseText(text).includes(word)),
      ),
    [searchWords, segments],
  );

  useEffect(() => {
    if (!isLoaded || !isFollowing || searchText || currentIndex < 0) return;
    void listRef.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.3, animated: true });
  }, [currentIndex, isFollowing, isLoaded, searchText]);

  useEffect(() => {
    if (searchText) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  const playSegment = useCallback(
    (startSec: number) => {
      setIsFollowing(true);
      playback.playFrom(startSec);
    },
    [playback],
  );

  return (
    <View style={styles.fill}>
      <View style={styles.header}>
        <SearchBar
          placeholder={t("recordings.transcript.search")}
          value={input}
          onChangeText={setInput}
        />
        {!!searchText && matches.length > 0 && (
          <Text variant="caption" color="textSecondary" aria-live="polite">
            {t("recordings.transcript.matchCount", { count: matches.length })}
          </Text>
        )}
        {!transcript.isComplete && (
          <Banner isRounded message={t("recordings.transcript.incomplete")} />
        )}
      </View>
      <FlashList
        ref={listRef}
        data={matches}
        CellRendererComponent={ListCell}
        keyExtractor={({ startSec, endSec }) => `${startSec}-${endSec}`}
        renderItem={({ item }) => (
          <TranscriptRow
            segment={item}
            isCurrent={item === segments[currentIndex]}
            searchWords={searchWords}
            onPress={playSegment}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search-x"
            title={t("recordings.transcript.noMatches")}
            description={t("recordings.transcript.noMatchesHint")}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => setIsFollowing(false)}
        contentContainerStyle={styles.list}
      />
      {isPlaying && !isFollowing && !searchText && (
        <Button
          size="small"
          icon="audio-lines"
          label={t("recordings.transcript.follow")}
          onPress={() => setIsFollowing(true)}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  list: { paddingBottom: 72 },
  followButton: { position: "absolute", bottom: spacing.lg, alignSelf: "center" },
});
