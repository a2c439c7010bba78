import { Parser } from "htmlparser2";

import { isAllowedUrl } from "./links";

interface SpanFormat {
  isBold?: boolean;
  isItalic?: boolean;
  isUnderlined?: boolean;
  isStruck?: boolean;
  url?: string;
}

export interface Span extends SpanFormat {
  text: string;
}

export type BlockKind = "paragraph" | "h1" | "h2" | "h3" | "rule";

/** One paragraph, heading, list item or rule. Nesting is flattened into `listDepth`. */
export interface Block {
  kind: BlockKind;
  spans: Span[];
  listDepth: number;
  /** The bullet or number, on the first block of a list item. */
  marker?: string;
  isQuoted: boolean;
}

/** What an open element passes on to its content. */
interface Context extends Pick<Block, "kind" | "listDepth" | "isQuoted"> {
  format: SpanFormat;
  list?: { isOrdered: boolean; itemCount: number };
  isHidden?: boolean;
}

const ROOT_CONTEXT: Context = { kind: "paragraph", listDepth: 0, isQuoted: false, format: {} };
const BLOCK_TAGS = ["blockquote", "div", "h1", "h2", "h3", "hr", "li", "ol", "p", "ul"];
const TAG_FORMATS: Record<string, SpanFormat> = {
  b: { isBold: true },
  strong: { isBold: true },
  i: { isItalic: true },
  em: { isItalic: true },
  u: { isUnderlined: true },
  s: { isStruck: true },
  strike: { isStruck: true },
};

function getChildContext(parent: Context, tag: string, href = ""): Context {
  switch (tag) {
    case "h1":
    case "h2":
    case "h3":
      return { ...parent, kind: tag };
    case "ol":
    case "ul":
      return {
        ...parent,
        listDepth: parent.listDepth + 1,
        list: { isOrdered: tag === "ol", itemCount: 0 },
      };
    case "blockquote":
      return { ...parent, isQuoted: true };
    case "script":
    case "style":
      return { ...parent, isHidden: true };
    case "a":
      return isAllowedUrl(href) ? { ...parent, format: { ...parent.format, url: href } } : parent;
    default:
      return { ...parent, format: { ...parent.format, ...TAG_FORMATS[tag] } };
  }
}

/** Parses minutes for display. It accepts unsanitised HTML, such as a draft. */
export function parseBlocks(html: string): Block[] {
  const blocks: Block[] = [];
  const contexts: Context[] = [];
  const getContext = () => contexts.at(-1) ?? ROOT_CONTEXT;
  let openBlock: Block | undefined;
  let pendingMarker: string | undefined;

  function addBlock(kind: BlockKind): Block {
    const { listDepth, isQuoted } = getContext();
    const block = { kind, spans: [], listDepth, isQuoted, marker: pendingMarker };
    pendingMarker = undefined;
    blocks.push(block);
    return block;
  }

  function appendText(text: string) {
    const { kind, format } = getContext();
    openBlock ??= addBlock(kind);
    openBlock.spans.push({ ...format, text });
  }

  function closeBlock() {
    // As in a browser, a <br> at the end of a block adds no line.
    if (openBlock?.spans.at(-1)?.text === "\n") openBlock.spans.pop();
    openBlock = undefined;
  }

  new Parser({
    onopentag(tag, { href }) {
      if (BLOCK_TAGS.includes(tag)) closeBlock();
      const context = getChildContext(getContext(), tag, href);
      contexts.push(context);
      if (tag === "br") appendText("\n");
      if (tag === "hr") addBlock("rule");
      if (tag === "li" && context.list) {
        context.list.itemCount += 1;
        pendingMarker = context.list.isOrdered ? `${context.list.itemCount}.` : "•";
      }
    },
    ontext(sourceText) {
      const text = sourceText.replace(/[ \t\r\n]+/g, " ");
      if (!getContext().isHidden && (openBlock || text !== " ")) appendText(text);
    },
    onclosetag(tag) {
      if (BLOCK_TAGS.includes(tag)) closeBlock();
      if (tag === "li") pendingMarker = undefined;
      contexts.pop();
    },
  }).end(html);
  closeBlock();
  return blocks;
}

/** Returns one line for each block, with list markers, and link targets in parentheses. */
export function convertToPlainText(html: string): string {
  const formatSpan = ({ text, url }: Span) => (url && url !== text ? `${text} (${url})` : text);
  return parseBlocks(html)
    .map(({ marker, spans }) => (marker ? `${marker} ` : "") + spans.map(formatSpan).join(""))
    .join("\n")
    .trim();
}
