import { convertToPlainText, parseBlocks } from "./blocks";
import { parseLinkAddress } from "./links";

test.each([
  ["Plan<div>Budget</div>", "Plan\nBudget"],
  ["<div>A<br>B<br></div><div><br></div><div>C</div>", "A\nB\n\nC"],
  ["<ol>\n<li>A</li><li>B<ul><li>C</li></ul></li><li>D</li></ol>", "1. A\n2. B\n• C\n3. D"],
  ["<p>R&amp;D &lt;b&gt; <b>ನಿರ್ಧಾರ</b> <i>año</i></p>", "R&D <b> ನಿರ್ಧಾರ año"],
  ['<a href="https://example.com">Deck</a>', "Deck (https://example.com)"],
  ["<p>Plan</p><script>alert(1)</script>", "Plan"],
])("%s reads as %j", (html, expectedText) => {
  expect(convertToPlainText(html)).toBe(expectedText);
});

test("nested formats combine", () => {
  expect(parseBlocks("<h2><b>A<i>B</i></b></h2>")).toMatchObject([
    { kind: "h2", spans: [{ text: "A" }, { text: "B", isBold: true, isItalic: true }] },
  ]);
});

test("a javascript: link is plain text", () => {
  expect(parseBlocks('<a href="javascript:alert(1)">Plan</a>')[0].spans).toEqual([
    { text: "Plan" },
  ]);
});

test("deep nesting does not overflow the stack", () => {
  expect(convertToPlainText(`${"<b>".repeat(20_000)}Plan`)).toBe("Plan");
});

test.each([
  [" Https://example.com/a?b=1 ", "https://example.com/a?b=1"],
  ["example.com/deck", "https://example.com/deck"],
  ["asha@example.com", "mailto:asha@example.com"],
  ["mailto:asha@example.com", "mailto:asha@example.com"],
  ["http://example.com", null],
  ["javascript:alert(1)", null],
  ["https://example.com@example.org", null],
  ["budget deck", null],
])("the typed address %j becomes %j", (input, expectedUrl) => {
  expect(parseLinkAddress(input)).toBe(expectedUrl);
});
