import { type RefObject, useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../core/services";
import type { RichTextEditorHandle, RichTextFormat } from "../../../core/services/richText";
import { useAppDispatch } from "../../../store";
import { type DraftId, draftEdited, editorLoaded } from "../../../store/minutesDraftsSlice";
import { EditorToolbar } from "./EditorToolbar";
import { LinkDrawer } from "./LinkDrawer";

interface EditorBodyProps {
  draftId: DraftId;
  meetingTitle: string;
  /** The text to start from, and the server version behind it. Read once. */
  initialContent: { html: string; version: number };
  editorRef: RefObject<RichTextEditorHandle | null>;
}

/** The text and its toolbar. Every change goes straight into the persisted draft. */
export function EditorBody({ draftId, meetingTitle, initialContent, editorRef }: EditorBodyProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { RichTextEditor } = useServices();
  const [{ html: initialHtml, version }] = useState(initialContent);
  const [activeFormats, setActiveFormats] = useState<RichTextFormat[]>([]);
  const [isLinkDrawerOpen, setIsLinkDrawerOpen] = useState(false);

  useLayoutEffect(() => {
    dispatch(editorLoaded({ ...draftId, version }));
  }, [dispatch, draftId, version]);

  return (
    <>
      <RichTextEditor
        ref={editorRef}
        initialHtml={initialHtml}
        label={t("minutes.title")}
        placeholder={t("minutes.placeholder")}
        onChange={(html) => dispatch(draftEdited({ ...draftId, meetingTitle, html }))}
        onFormatsChange={setActiveFormats}
      />
      <EditorToolbar
        activeFormats={activeFormats}
        onToggleFormat={(format) => editorRef.current?.toggleFormat(format)}
        onAddLink={() => setIsLinkDrawerOpen(true)}
        onUndo={() => editorRef.current?.undo()}
      />
      <LinkDrawer
        isOpen={isLinkDrawerOpen}
        onClose={() => setIsLinkDrawerOpen(false)}
        onSubmit={(url, text) => editorRef.current?.insertLink(url, text)}
      />
    </>
  );
}
