import { type ClipboardEvent, useEffect, useImperativeHandle, useRef, useState } from "react";
import { Dimensions } from "react-native";

import {
  buildEditorCss,
  RICH_TEXT_FORMATS,
  type RichTextEditorProps,
  type RichTextFormat,
} from "../../src/core/services/richText";
import { useTheme } from "../../src/core/theme";

/** The editing commands that the phone's editor runs in its web view. */
const FORMAT_COMMANDS: Record<RichTextFormat, { command: string; blockTag?: string }> = {
  heading: { command: "formatBlock", blockTag: "h2" },
  subheading: { command: "formatBlock", blockTag: "h3" },
  bold: { command: "bold" },
  italic: { command: "italic" },
  bulletList: { command: "insertUnorderedList" },
  numberedList: { command: "insertOrderedList" },
};

function isFormatActive(format: RichTextFormat): boolean {
  const { command, blockTag } = FORMAT_COMMANDS[format];
  return blockTag
    ? document.queryCommandValue(command) === blockTag
    : document.queryCommandState(command);
}

function pastePlainText(event: ClipboardEvent) {
  event.preventDefault();
  document.execCommand("insertText", false, event.clipboardData.getData("text/plain"));
}

export function BrowserRichTextEditor({
  ref,
  initialHtml,
  label,
  placeholder,
  onChange,
  onFormatsChange,
}: RichTextEditorProps) {
  const { colors } = useTheme();
  const elementRef = useRef<HTMLDivElement>(null);
  const rangeRef = useRef<Range>(null);
  const [initialContent] = useState({ __html: initialHtml });

  useEffect(() => {
    function trackSelection() {
      const selection = document.getSelection();
      if (!selection || !elementRef.current?.contains(selection.anchorNode)) return;
      rangeRef.current = selection.getRangeAt(0).cloneRange();
      onFormatsChange(RICH_TEXT_FORMATS.filter(isFormatActive));
    }
    document.addEventListener("selectionchange", trackSelection);
    return () => document.removeEventListener("selectionchange", trackSelection);
  }, [onFormatsChange]);

  /** Pressing a toolbar button moves the focus, which a web view would have kept. */
  function restoreSelection() {
    const selection = document.getSelection();
    const hasSelection = elementRef.current?.contains(selection?.anchorNode ?? null);
    elementRef.current?.focus();
    if (hasSelection || !rangeRef.current) return;
    selection?.removeAllRanges();
    selection?.addRange(rangeRef.current);
  }

  useImperativeHandle(ref, () => ({
    toggleFormat(format) {
      restoreSelection();
      const { command, blockTag } = FORMAT_COMMANDS[format];
      document.execCommand(command, false, blockTag && (isFormatActive(format) ? "p" : blockTag));
      onFormatsChange(RICH_TEXT_FORMATS.filter(isFormatActive));
    },
    insertLink(url, text) {
      restoreSelection();
      const link = document.createElement("a");
      link.setAttribute("href", url);
      link.text = text || document.getSelection()?.toString() || url;
      document.execCommand("insertHTML", false, link.outerHTML);
    },
    undo() {
      restoreSelection();
      document.execCommand("undo");
    },
    blur: () => elementRef.current?.blur(),
  }));

  return (
    <>
      <style>{buildEditorCss(colors, Dimensions.get("window").fontScale)}</style>
      <div
        id="content"
        ref={elementRef}
        role="textbox"
        aria-multiline
        aria-label={label}
        contentEditable
        dangerouslySetInnerHTML={initialContent}
        onInput={(event) => onChange(event.currentTarget.innerHTML)}
        onPaste={pastePlainText}
        style={{ flex: "1 1 0", overflowY: "auto", outline: "none" }}
        {...{ placeholder }}
      />
    </>
  );
}
