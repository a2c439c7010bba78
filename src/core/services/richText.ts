import type { Ref } from "react";

import { type Colors, spacing, type TextVariant, typography } from "../theme";

export const RICH_TEXT_FORMATS = [
  "heading",
  "subheading",
  "bold",
  "italic",
  "bulletList",
  "numberedList",
] as const;

export type RichTextFormat = (typeof RICH_TEXT_FORMATS)[number];

export interface RichTextEditorHandle {
  toggleFormat(format: RichTextFormat): void;
  /** An empty `text` links the selection or, without one, shows `url`. */
  insertLink(url: string, text: string): void;
  undo(): void;
  blur(): void;
}

export interface RichTextEditorProps {
  ref?: Ref<RichTextEditorHandle>;
  /** Read once. It is loaded as is, so it must come from the server or from this editor. */
  initialHtml: string;
  label: string;
  placeholder: string;
  onChange: (html: string) => void;
  /** Receives the formats that apply at the selection. */
  onFormatsChange: (formats: RichTextFormat[]) => void;
}

/** Returns the style sheet of the editable element, which has the id `content`. */
export function buildEditorCss(colors: Colors, fontScale: number): string {
  function buildFontRule(variant: TextVariant): string {
    const { fontWeight, fontSize, lineHeight } = typography[variant];
    const size = `${fontSize * fontScale}px/${lineHeight * fontScale}px`;
    return `font: ${fontWeight} ${size} -apple-system, Roboto, system-ui, sans-serif;`;
  }

  return `
    #content { ${buildFontRule("body")} padding: ${spacing.gutter}px; overflow-wrap: anywhere;
      color: ${colors.text}; caret-color: ${colors.accent}; }
    #content :is(div, p, li, blockquote) { margin: 0 0 6px; }
    #content :is(h1, h2, h3) { margin: 18px 0 6px; }
    #content > :first-child { margin-top: 0; }
    #content h1 { ${buildFontRule("appTitle")} }
    #content h2 { ${buildFontRule("cardTitle")} }
    #content h3 { ${buildFontRule("sectionTitle")} }
    #content :is(ol, ul) { margin: 0; padding-left: 1.6em; }
    #content a { color: ${colors.accent}; }
    #content blockquote { padding: 0 0 0 12px; border-left: 3px solid ${colors.border}; }
    #content hr { margin: 18px 0; border: 0; border-top: 1px solid ${colors.divider}; }
    #content:empty::before { content: attr(placeholder); color: ${colors.textMuted}; }
  `;
}
