/** Markup that is safe to insert. A plain string is always text. */
export interface Html {
  markup: string;
}

export type HtmlContent = Html | string | number | false | null | undefined | HtmlContent[];

function serialiseContent(content: HtmlContent): string {
  if (Array.isArray(content)) return content.map(serialiseContent).join("");
  if (content === false || content === null || content === undefined) return "";
  if (typeof content === "object") return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value except `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return {
    markup: literals.map((literal, index) => literal + serialiseContent(values[index])).join(""),
  };
}
