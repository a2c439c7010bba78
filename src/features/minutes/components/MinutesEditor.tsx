import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { useIsOnline } from "../../../core/connectivity";
import type { RichTextEditorHandle } from "../../../core/services/richText";
import { getErrorMessage } from "../../../shared/api/errors";
import type { MinutesDetail } from "../../../shared/api/generated";
import { useGetMeetingQuery } from "../../../shared/api/meetings";
import {
  Banner,
  type MenuItem,
  Screen,
  showToast,
  useDiscardConfirmation,
} from "../../../shared/components";
import { useAppDispatch, useAppSelector } from "../../../store";
import {
  draftDiscarded,
  draftRebased,
  selectEditorVersion,
} from "../../../store/minutesDraftsSlice";
import { convertToPlainText } from "../blocks";
import { findDraftProblem, MAX_MINUTES_LENGTH } from "../draftProblem";
import { useAutosave } from "../hooks/useAutosave";
import { useMinutesDraft } from "../hooks/useMinutesDraft";
import { ConflictDrawer } from "./ConflictDrawer";
import { EditorBody } from "./EditorBody";
import { type SaveStatus, SaveStatusBar } from "./SaveStatusBar";

interface MinutesEditorProps {
  meetingId: string;
  /** Undefined if they could not be loaded, in which case a draft exists. */
  minutes: MinutesDetail | undefined;
  loadError: unknown;
}

/** A refused save never interrupts typing: it shows as a banner above the text. */
export function MinutesEditor({ meetingId, minutes, loadError }: MinutesEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmDiscard = useDiscardConfirmation();
  const isOnline = useIsOnline();
  const editorRef = useRef<RichTextEditorHandle>(null);
  const [isComparing, setIsComparing] = useState(false);

  const { draftId, draft } = useMinutesDraft(meetingId);
  const meeting = useGetMeetingQuery({ id: meetingId }).currentData;
  const meetingTitle = meeting?.title ?? draft?.meetingTitle ?? "";
  const problem = findDraftProblem(draft, minutes, loadError);
  const autosave = useAutosave(draftId, !!problem && draft?.unconfirmedHtml === null);

  // A change of either key loads the text into the editor again.
  const [resetCount, setResetCount] = useState(0);
  const [loadedVersion, setLoadedVersion] = useState(minutes?.version);
  const editorVersion = useAppSelector((state) => selectEditorVersion(state, draftId));
  const isOutdated = minutes && !draft && minutes.version > (editorVersion ?? Infinity);
  if (isOutdated && loadedVersion !== minutes.version) setLoadedVersion(minutes.version);

  function reloadEditor() {
    setIsComparing(false);
    setResetCount((count) => count + 1);
  }

  function replaceMinutes(html: string, baseVersion: number) {
    dispatch(draftRebased({ ...draftId, html, baseVersion }));
    reloadEditor();
    void autosave.saveNow();
  }

  async function discardDraft() {
    editorRef.current?.blur();
    if (!(await confirmDiscard())) return;
    dispatch(draftDiscarded(draftId));
    reloadEditor();
  }

  async function copyText() {
    const text = convertToPlainText(draft?.html ?? minutes?.html ?? "");
    if (await setStringAsync(text)) showToast(t("minutes.draft.copied"));
  }

  function compareVersions() {
    editorRef.current?.blur();
    setIsComparing(true);
  }

  function getSaveStatus(): SaveStatus {
    if (!draft) return minutes?.version ? "saved" : "new";
    if (problem || autosave.error || !isOnline) return "local";
    return autosave.isSaving ? "saving" : "unsaved";
  }

  const copyItem: MenuItem = { label: t("minutes.draft.copy"), icon: "copy", onPress: copyText };
  const discardItem: MenuItem = {
    label: t("minutes.draft.discard"),
    icon: "trash",
    tone: "error",
    onPress: discardDraft,
  };

  return (
    <Screen
      title={t("minutes.title")}
      action={{ label: t("common.done"), onPress: navigation.goBack }}
      menuItems={draft ? [copyItem, discardItem] : [copyItem]}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <SaveStatusBar meetingTitle={meetingTitle} status={getSaveStatus()} />
        {problem && (
          <Banner
            message={t(`minutes.problem.${problem}`, { limit: MAX_MINUTES_LENGTH })}
            action={
              problem === "conflict"
                ? { label: t("minutes.conflict.compare"), onPress: compareVersions }
                : copyItem
            }
          />
        )}
        {draft && !problem && isOnline && !!autosave.error && (
          <Banner
            tone="error"
            message={getErrorMessage(autosave.error)}
            action={{ label: t("common.retry"), onPress: autosave.saveNow }}
          />
        )}
        <EditorBody
          key={`${resetCount}/${loadedVersion}`}
          draftId={draftId}
          meetingTitle={meetingTitle}
          initialContent={{
            html: draft?.html ?? minutes?.html ?? "",
            version: draft?.baseVersion ?? minutes?.version ?? 0,
          }}
          editorRef={editorRef}
        />
      </KeyboardAvoidingView>
      {isComparing && problem === "conflict" && draft && minutes && (
        <ConflictDrawer
          draftHtml={draft.html}
          minutes={minutes}
          onClose={() => setIsComparing(false)}
          onReplace={(html) => replaceMinutes(html, minutes.version)}
          onDiscardDraft={discardDraft}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
