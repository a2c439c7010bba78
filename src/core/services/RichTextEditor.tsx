import { useImperativeHandle, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { actions, RichEditor } from "react-native-pell-rich-editor";

import { useTheme } from "../theme";
import {
  buildEditorCss,
  RICH_TEXT_FORMATS,
  type RichTextEditorProps,
  type RichTextFormat,
} from "./richText";

const MAX_FONT_SCALE = 2;

const FORMAT_ACTIONS: Record<RichTextFormat, actions> = {
  heading: actions.heading2,
  subheading: actions.heading3,
  bold: actions.setBold,
  italic: actions.setItalic,
  bulletList: actions.insertBulletsList,
  numberedList: actions.insertOrderedList,
};

/** The library's types omit this prop. Its default would put "https://" before "mailto:". */
const UNTYPED_PROPS = { defaultHttps: false };

/** Names the editable element, and refuses drops, which would bypass `pasteAsPlainText`. */
function buildSetupScript(label: string): string {
  return `
    var content = $.getElementById("content");
    content.setAttribute("role", "textbox");
    content.setAttribute("aria-multiline", "true");
    content.setAttribute("aria-label", ${JSON.stringify(label)});
    content.addEventListener("drop", function (event) { event.preventDefault(); });
  `;
}

export function DeviceRichTextEditor({
  ref,
  initialHtml,
  label,
  placeholder,
  onChange,
  onFormatsChange,
}: RichTextEditorProps) {
  const { colors, isDark } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const editorRef = useRef<RichEditor>(null);
  const formatsRef = useRef<RichTextFormat[]>([]);
  // Each load of the web view starts from this, so a reload keeps what was typed.
  const [html, setHtml] = useState(initialHtml);
  const [crashCount, setCrashCount] = useState(0);
  const restartWebView = () => setCrashCount((count) => count + 1);

  const editorStyle = useMemo(
    () => ({
      backgroundColor: colors.background,
      color: colors.text,
      placeholderColor: colors.textMuted,
      cssText: buildEditorCss(colors, fontScale),
    }),
    [colors, fontScale],
  );

  useImperativeHandle(ref, () => ({
    toggleFormat(format) {
      // The library's heading actions do not toggle.
      const isHeading = format === "heading" || format === "subheading";
      const endsHeading = isHeading && formatsRef.current.includes(format);
      const action = endsHeading ? actions.setParagraph : FORMAT_ACTIONS[format];
      editorRef.current?.sendAction(action, "result");
    },
    insertLink: (url, text) => editorRef.current?.insertLink(text, url),
    undo: () => editorRef.current?.sendAction(actions.undo, "result"),
    blur: () => editorRef.current?.blurContentEditor(),
  }));

  function initialiseEditor() {
    editorRef.current?.command(buildSetupScript(label));
    editorRef.current?.registerToolbar((activeActions) => {
      formatsRef.current = RICH_TEXT_FORMATS.filter((format) =>
        activeActions.includes(FORMAT_ACTIONS[format]),
      );
      onFormatsChange(formatsRef.current);
    });
  }

  return (
    <RichEditor
      // The library reads `cssText` only on mount.
      key={`${isDark}/${fontScale}/${crashCount}`}
      ref={editorRef}
      initialContentHTML={html}
      initialFocus={initialHtml === ""}
      placeholder={placeholder}
      editorStyle={editorStyle}
      editorInitializedCallback={initialiseEditor}
      onChange={(nextHtml) => {
        setHtml(nextHtml);
        onChange(nextHtml);
      }}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      pasteAsPlainText
      autoCapitalize="sentences"
      autoCorrect
      useContainer={false}
      scrollEnabled
      // `cssText` already applies the font scale, which only Android's web view would add again.
      textZoom={100}
      style={styles.editor}
      {...UNTYPED_PROPS}
    />
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
});
